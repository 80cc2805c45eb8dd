import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useAppDispatch } from '../../../redux/hooks';
import type { AppThunk } from '../../../redux/store';
import { useErrorReporter } from '../../hooks/useErrorReporter';

/** Returns a function that dispatches `openSettings`, and says where to find the settings if that fails. */
export function useSettingsOpener(openSettings: () => AppThunk<Promise<unknown>>): () => void {
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const { showToast } = useFeedback();
  return () =>
    void dispatch(openSettings()).catch((error: unknown) => {
      reportError(error);
      showToast({ message: 'Could not open the settings. Find Firn in your phone’s Settings app.', isError: true });
    });
}
