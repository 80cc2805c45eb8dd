import { formatCount, formatDecimal } from '../../text/format';
import type { DailyDose } from './types';

export interface CumulativeDose {
  /** In mg prednisone-equivalent, rounded to 2 decimals. Null if no day could be counted, which is not a total of 0. */
  totalMg: number | null;
  rangeDayCount: number;
  /** The days that add to the total. */
  doseDayCount: number;
  /** Those of them that are carried over. */
  carriedDayCount: number;
  unconfirmedDayCount: number;
  /** The days that neither have a record nor follow a regular dose. */
  unrecordedDayCount: number;
  /** The drugs that were taken but have no conversion factor. */
  excludedDrugs: string[];
}

export function sumDailyDoses(dailyDoses: readonly DailyDose[], rangeDayCount: number): CumulativeDose {
  const counts = { doseDayCount: 0, carriedDayCount: 0, unconfirmedDayCount: 0 };
  const excludedDrugs = new Set<string>();
  let totalMg: number | null = null;
  for (const { status, drug, doseMg, prednisoneEquivalentMg } of dailyDoses) {
    if (status === 'unconfirmed') {
      counts.unconfirmedDayCount++;
    } else if (prednisoneEquivalentMg !== null) {
      totalMg = (totalMg ?? 0) + prednisoneEquivalentMg;
      if (doseMg > 0) counts.doseDayCount++;
      if (doseMg > 0 && status === 'carried-over') counts.carriedDayCount++;
    } else if (doseMg > 0) {
      excludedDrugs.add(drug);
    }
  }
  return {
    ...counts,
    totalMg: totalMg && Number(totalMg.toFixed(2)),
    rangeDayCount,
    unrecordedDayCount: rangeDayCount - dailyDoses.length,
    excludedDrugs: [...excludedDrugs],
  };
}

function describeTotal({
  totalMg,
  rangeDayCount,
  doseDayCount,
  carriedDayCount,
  unconfirmedDayCount,
}: CumulativeDose): string {
  const unconfirmedDays = formatCount(unconfirmedDayCount, 'unconfirmed day');
  if (totalMg === null) return unconfirmedDayCount > 0 ? `No total, with ${unconfirmedDays} left out.` : 'No total.';
  // Digit grouping is omitted, because a reader who uses decimal commas would take 1,250 mg for 1.25 mg.
  const amount = `${formatDecimal(totalMg)} mg on ${doseDayCount} of ${rangeDayCount === 1 ? '1 day' : `${rangeDayCount} days`}`;
  if (carriedDayCount === 0) {
    return unconfirmedDayCount === 0
      ? `${amount} (prednisone-equivalent, tablets only).`
      : `${amount}, with ${unconfirmedDays} left out (prednisone-equivalent, tablets only).`;
  }
  return unconfirmedDayCount === 0
    ? `${amount}, ${carriedDayCount} of them carried over (prednisone-equivalent, tablets only).`
    : `${amount}, ${carriedDayCount} of them carried over, with ${unconfirmedDays} left out (prednisone-equivalent, tablets only).`;
}

/** Returns the sentence that states the total and its days, and the notes that must accompany it. */
export function describeCumulativeDose(cumulativeDose: CumulativeDose): { total: string; notes: string[] } {
  const { unrecordedDayCount, excludedDrugs } = cumulativeDose;
  const notes = [
    unrecordedDayCount > 0 &&
      `Nothing is counted for ${formatCount(unrecordedDayCount, 'day')} before the first daily dose was recorded.`,
    excludedDrugs.length > 0 && `Left out for lack of a conversion factor: ${excludedDrugs.join(', ')}.`,
  ];
  return { total: describeTotal(cumulativeDose), notes: notes.filter(note => note !== false) };
}
