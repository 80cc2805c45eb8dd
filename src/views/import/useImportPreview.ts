import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { analyzeTable, previewImport } from '../../redux/import/importTasks';
import { ImportRefusedError } from '../../utils/import/importLimits';
import type { ImportMapping } from '../../utils/import/mapping/types';
import type { ImportAnalysis, ImportSummary, SymptomMatches } from '../../utils/import/plan/types';
import type { ImportTable } from '../../utils/import/table/types';
import { createObservable, type Observable } from '../../utils/state/observable';
import { createSubtask } from '../../utils/task/task';
import { useErrorReporter } from '../hooks/useErrorReporter';

export interface PreviewResult {
  analysis: ImportAnalysis;
  summary: ImportSummary;
}

interface PreviewOutcome {
  result?: PreviewResult;
  error?: unknown;
}

interface ImportPreviewState extends PreviewOutcome {
  /** The progress of the running computation, during which the previous outcome remains. Null when up to date. */
  progress: Observable<number> | null;
}

/** Computes the preview again whenever a choice changes, and cancels the computation that it supersedes. */
export function useImportPreview(
  table: ImportTable,
  mapping: ImportMapping,
  corrections: SymptomMatches,
): ImportPreviewState {
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const [outcome, setOutcome] = useState<PreviewOutcome & { mapping?: ImportMapping; corrections?: SymptomMatches }>(
    {},
  );
  const [progress] = useState(() => createObservable(0));
  const analysisRef = useRef<ImportAnalysis>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const task = { signal, onProgress: progress.set };
    progress.set(0);

    async function computeResult(): Promise<PreviewResult> {
      // A corrected match needs no second reading of the table.
      const analysis =
        analysisRef.current?.diary.mapping === mapping
          ? analysisRef.current
          : await dispatch(analyzeTable(table, mapping, createSubtask(task, 0, 0.8)));
      if (!signal.aborted) analysisRef.current = analysis;
      return { analysis, summary: await dispatch(previewImport(analysis, corrections, createSubtask(task, 0.8, 1))) };
    }

    computeResult().then(
      result => signal.aborted || setOutcome({ result, mapping, corrections }),
      (error: unknown) => {
        if (signal.aborted) return;
        if (!(error instanceof ImportRefusedError)) reportError(error);
        setOutcome({ error, mapping, corrections });
      },
    );
    return () => controller.abort();
  }, [dispatch, reportError, progress, table, mapping, corrections]);

  const isCurrent = outcome.mapping === mapping && outcome.corrections === corrections;
  return { result: outcome.result, error: outcome.error, progress: isCurrent ? null : progress };
}
