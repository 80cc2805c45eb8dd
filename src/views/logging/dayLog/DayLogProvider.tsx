import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useRef } from 'react';

import { createRequiredContext } from '../../../component/platform/createRequiredContext';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { dayLogChanged, dayLogClosed, selectDayLogDraft } from '../../../redux/logging/dayLogDraftSlice';
import type { OpenDayLog } from '../../../redux/logging/dayLogEndpoints';
import { storeDayLogDraft } from '../../../redux/logging/formDraftThunks';
import type { RootState } from '../../../redux/store';
import { shallowEqual } from '../../../utils/libraries/reduxToolkit';
import { type DayLogDraft, hasDayLogChanges } from '../../../utils/logging/dayLog/dayLogDraft';
import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useErrorReporter } from '../../hooks/useErrorReporter';

interface DayLogProviderProps {
  data: OpenDayLog;
  reloadData(): Promise<void>;
}

interface DayLogContext extends DayLogProviderProps {
  getDraft(): DayLogDraft;
  /** Applies `update` and stores the result at once, because the app can be killed at any moment. */
  updateDraft(update: (draft: DayLogDraft) => DayLogDraft): void;
  /** Runs `operation`, which deletes the stored draft. The form accepts changes again only if it rejects. */
  finishDraft<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Closes the screen without asking about changes. */
  closeForm(): void;
}

const [FormContext, useDayLog] = createRequiredContext<DayLogContext>('DayLogProvider');

export { useDayLog };

function selectDraft(state: RootState, { formId, initialDraft }: OpenDayLog): DayLogDraft {
  return selectDayLogDraft(state, formId) ?? initialDraft;
}

/** Re-renders the caller only when the result of `selectValue` changes by shallow comparison. */
export function useDayLogSelector<Value>(selectValue: (data: OpenDayLog, draft: DayLogDraft) => Value): Value {
  const { data } = useDayLog();
  return useAppSelector(state => selectValue(data, selectDraft(state, data)), shallowEqual);
}

/** The draft lives in the store, so that each row subscribes to its own values. */
export function DayLogProvider({ data, reloadData, children }: PropsWithChildren<DayLogProviderProps>): ReactNode {
  const { formId, date } = data;
  const store = useAppStore();
  const reportError = useErrorReporter();
  const isLockedRef = useRef(false);
  useEffect(() => () => void store.dispatch(dayLogClosed(formId)), [formId, store]);

  const controls = useMemo(() => {
    const getDraft = (): DayLogDraft => selectDraft(store.getState(), data);
    const keepDraft = (): Promise<void> =>
      store.dispatch(storeDayLogDraft(data.date, hasDayLogChanges(data, getDraft()) ? getDraft() : null));
    const updateDraft: DayLogContext['updateDraft'] = update => {
      if (isLockedRef.current) return;
      store.dispatch(dayLogChanged({ formId: data.formId, draft: update(getDraft()) }));
      // The values remain in the form, and Save reports the failure if it persists.
      keepDraft().catch(reportError);
    };
    const finishDraft: DayLogContext['finishDraft'] = operation => {
      isLockedRef.current = true;
      return operation().catch((error: unknown) => {
        isLockedRef.current = false;
        throw error;
      });
    };
    return { getDraft, keepDraft, updateDraft, finishDraft };
  }, [data, reportError, store]);

  const hasChanges = useAppSelector(state => hasDayLogChanges(data, selectDraft(state, data)));
  const closeForm = useCloseGuard(hasChanges, {
    keepDraft: controls.keepDraft,
    discardDraft: () => controls.finishDraft(() => store.dispatch(storeDayLogDraft(date, null))),
  });
  const context = useMemo(
    () => ({ ...controls, data, reloadData, closeForm }),
    [controls, data, reloadData, closeForm],
  );
  return <FormContext value={context}>{children}</FormContext>;
}
