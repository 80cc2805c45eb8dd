import { type SeriesSummary, summarizeSeries } from '../insights/statistics';
import { isStopped } from '../treatment/dose/regimen';
import { toPrednisoneEquivalent } from '../treatment/dose/steroidDrugs';
import type { DoseRun } from '../treatment/dose/types';

export interface DoseSeriesSummary extends SeriesSummary<DoseRun> {
  /** The drugs that were taken but cannot be compared with `highest`, for lack of a conversion factor. */
  incomparableDrugs: string[];
}

function getPeakMg({ doseMg, alternateDoseMg, dayCount }: DoseRun): number {
  return dayCount > 1 ? Math.max(doseMg, alternateDoseMg ?? 0) : doseMg;
}

function hasFactor(run: DoseRun): boolean {
  return toPrednisoneEquivalent(run.drug, 1) !== null;
}

/**
 * Returns the summary of the confirmed `runs`. Doses are compared as prednisone-equivalents. If no drug taken has a
 * factor, only the doses of the last one are compared. A single skipped or different day can only be the highest.
 */
export function summarizeDoseSeries(runs: readonly DoseRun[]): DoseSeriesSummary | null {
  const confirmedRuns = runs.filter(run => !run.isUnconfirmed);
  const takenRuns = confirmedRuns.filter(run => !isStopped(run));
  const isComparable = takenRuns.some(hasFactor) ? hasFactor : (run: DoseRun) => run.drug === takenRuns.at(-1)?.drug;
  const seriesSummary = summarizeSeries(confirmedRuns, run =>
    isComparable(run) && !isStopped(run) ? (toPrednisoneEquivalent(run.drug, getPeakMg(run)) ?? getPeakMg(run)) : 0,
  );
  const incomparableDrugs = [...new Set(takenRuns.filter(run => !isComparable(run)).map(run => run.drug))];
  const regularSummary = summarizeSeries(
    confirmedRuns.filter(run => !run.isSingleDay),
    () => 0,
  );
  return seriesSummary && { ...(regularSummary ?? seriesSummary), highest: seriesSummary.highest, incomparableDrugs };
}
