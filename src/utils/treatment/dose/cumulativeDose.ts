import { formatCount, formatDecimal } from '../../text/format';
import { MAX_CARRY_OVER_DAYS } from './carryOver';
import { DOSE_UNIT_LABELS } from './doseUnits';
import type { DailyDose } from './types';

export interface CumulativeDose {
  /** In mg prednisone-equivalent, rounded to 2 decimals. Null if no day could be counted, which is not a total of 0. */
  totalMg: number | null;
  dayCounts: Record<DailyDose['status'], number>;
  /** The drugs that were taken but have no conversion factor. */
  excludedDrugs: string[];
}

export function sumDailyDoses(dailyDoses: readonly DailyDose[]): CumulativeDose {
  const dayCounts = { recorded: 0, 'carried-over': 0, unconfirmed: 0 };
  const excludedDrugs = new Set<string>();
  let totalMg: number | null = null;
  for (const { status, drug, doseMg, prednisoneEquivalentMg } of dailyDoses) {
    dayCounts[status]++;
    if (status === 'unconfirmed') continue;
    if (prednisoneEquivalentMg !== null) totalMg = (totalMg ?? 0) + prednisoneEquivalentMg;
    else if (doseMg > 0) excludedDrugs.add(drug);
  }
  return { totalMg: totalMg && Number(totalMg.toFixed(2)), dayCounts, excludedDrugs: [...excludedDrugs] };
}

function formatTotal(totalMg: number | null): string {
  // Digit grouping is omitted, because a reader who uses decimal commas would take 1,250 mg for 1.25 mg.
  return totalMg === null ? 'No total' : `${formatDecimal(totalMg)} ${DOSE_UNIT_LABELS['prednisone-equivalent']}`;
}

/** Returns the total with its unit, and the sentences that must accompany it wherever it is shown. */
export function describeCumulativeDose({ totalMg, dayCounts, excludedDrugs }: CumulativeDose): {
  total: string;
  notes: string[];
} {
  const notes = [
    `${formatCount(dayCounts.recorded, 'day')} recorded, ${formatCount(dayCounts['carried-over'], 'day')} carried over, ${formatCount(dayCounts.unconfirmed, 'day')} unconfirmed.`,
  ];
  if (dayCounts.unconfirmed > 0) {
    notes.push(`Unconfirmed days, more than ${MAX_CARRY_OVER_DAYS} days after a record, are left out.`);
  }
  if (excludedDrugs.length > 0) notes.push(`Left out for lack of a conversion factor: ${excludedDrugs.join(', ')}.`);
  notes.push('Infusions and other medications are not included.');
  return { total: formatTotal(totalMg), notes };
}
