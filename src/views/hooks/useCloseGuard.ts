import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useCallback, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { useAppDispatch } from '../../redux/hooks';
import { invalidateQueries } from '../../redux/journalApi';
import { useErrorReporter } from './useErrorReporter';

const UNSAVED_MESSAGE = 'What you entered here has not been saved.';
const KEEP_CHOICE = { value: 'keep', label: 'Keep for later' } as const;
const DISCARD_CHOICE = { value: 'discard', label: 'Discard', isDestructive: true } as const;

/** `usePreventRemove` keeps the same set in the navigator's state, which costs React passes at each change. */
const guardedScreens = new Set<unknown>();

/** Returns whether any open screen would ask before closing. */
export function hasUnsavedChanges(): boolean {
  return guardedScreens.size > 0;
}

/** The operations of a form whose unsaved values outlive it. */
export interface DraftControls {
  keepDraft(): Promise<unknown>;
  discardDraft(): Promise<unknown>;
  /** Resolves to the question's message if something that the user did in the form is stored in either case. */
  loadMessage?(): Promise<string | undefined>;
}

/**
 * Asks before Cancel, the back button or a swipe closes a screen that `hasChanges`. With `draftControls`, the changes
 * can be kept for later. Returns a function that closes the screen once without asking, for use after a save.
 */
export function useCloseGuard(hasChanges: boolean, draftControls?: DraftControls): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const { requestChoice, showToast } = useFeedback();
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const isClosingRef = useRef(false);

  async function confirmClosing(): Promise<boolean> {
    const choice = await requestChoice<'keep' | 'discard'>({
      title: 'Discard changes?',
      message: (await draftControls?.loadMessage?.()) ?? UNSAVED_MESSAGE,
      choices: draftControls ? [KEEP_CHOICE, DISCARD_CHOICE] : [DISCARD_CHOICE],
      cancelLabel: 'Keep editing',
    });
    if (!choice || !draftControls) return choice !== null;
    try {
      await (choice === 'keep' ? draftControls.keepDraft() : draftControls.discardDraft());
    } catch (error) {
      reportError(error);
      // After a failed discard the form still closes, and Today offers the draft again.
      if (choice === 'keep') {
        showToast({ message: 'Could not keep the draft. What you entered is still here.', isError: true });
        return false;
      }
    }
    dispatch(invalidateQueries());
    return true;
  }

  const askBeforeClosing = useEffectEvent(async (action: NavigationAction) => {
    if (await confirmClosing()) navigation.dispatch(action);
  });

  useLayoutEffect(() => {
    if (!hasChanges) return undefined;
    guardedScreens.add(navigation);
    const removeListener = navigation.addListener('beforeRemove', event => {
      if (isClosingRef.current) return;
      event.preventDefault();
      void askBeforeClosing(event.data.action);
    });
    return () => {
      guardedScreens.delete(navigation);
      removeListener();
    };
  }, [hasChanges, navigation]);

  return useCallback(
    (navigate = navigation.goBack) => {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      navigate();
    },
    [navigation],
  );
}
