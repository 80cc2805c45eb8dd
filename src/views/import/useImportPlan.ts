import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { previewImport } from '../../redux/import/importTasks';
import type { ImportMapping, ImportPlan, ImportTable } from '../../utils/import/types';

interface PlanOutcome {
  plan?: ImportPlan;
  error?: unknown;
}

interface ImportPlanState extends PlanOutcome {
  /** The progress of the running computation, during which the previous outcome remains. Null when up to date. */
  fraction: number | null;
}

/** Computes the preview again whenever `mapping` changes, and cancels the computation that it supersedes. */
export function useImportPlan(table: ImportTable, mapping: ImportMapping): ImportPlanState {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<PlanOutcome & { mapping?: ImportMapping }>({});
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function applyOutcome(result: PlanOutcome): void {
      if (!signal.aborted) setOutcome({ ...result, mapping });
    }
    dispatch(
      previewImport(table, mapping, { signal, onProgress: fraction => setPercent(Math.floor(fraction * 100)) }),
    ).then(
      plan => applyOutcome({ plan }),
      (error: unknown) => applyOutcome({ error }),
    );
    return () => controller.abort();
  }, [dispatch, table, mapping]);

  return { ...outcome, fraction: outcome.mapping === mapping ? null : percent / 100 };
}
