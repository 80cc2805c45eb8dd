import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { LoadError, Spinner } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { FixedScreen } from '../../component/layout/Screen';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { loadReportPreview, runExport } from '../../redux/export/exportTasks';
import { useAppDispatch } from '../../redux/hooks';
import type { PreviewDocument } from '../../utils/export/previewDocument';
import { isAbortError } from '../../utils/task/task';
import { useErrorReporter } from '../hooks/useErrorReporter';
import type { RootScreenProps } from '../routes/routeParams';
import { useShareTask } from './useShareTask';

export function ReportPreviewScreen({ navigation, route }: RootScreenProps<'ReportPreview'>): ReactNode {
  const { options } = route.params;
  const { DocumentView } = usePlatform().components;
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const [preview, setPreview] = useState<PreviewDocument | 'loading' | 'failed'>('loading');
  const { progressDialog, shareFile } = useShareTask(
    'pdf',
    () => task => dispatch(runExport({ type: 'pdf', ...options }, task)),
  );

  const showFailure = useCallback(
    (error: unknown) => {
      if (isAbortError(error)) return;
      reportError(error);
      setPreview('failed');
    },
    [reportError],
  );

  const isLoading = preview === 'loading';
  useEffect(() => {
    if (!isLoading) return undefined;
    const controller = new AbortController();
    dispatch(loadReportPreview(options, { signal: controller.signal })).then(setPreview, showFailure);
    return () => controller.abort();
  }, [isLoading, options, dispatch, showFailure]);

  return (
    <FixedScreen
      title="Preview"
      onBack={navigation.goBack}
      footer={<Button label="Create and share" icon="share" onPress={shareFile} />}
    >
      {isLoading && <Spinner />}
      {preview === 'failed' && <LoadError onRetry={() => setPreview('loading')} />}
      {typeof preview === 'object' && <DocumentView {...preview} title="Report preview" onError={showFailure} />}
      {progressDialog}
    </FixedScreen>
  );
}
