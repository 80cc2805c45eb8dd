import { formatDoseMg } from './formatDose';
import { roundDose } from './parseDose';
import { toPrednisoneEquivalent } from './steroidDrugs';
import type { DoseRegimen } from './types';

export const LARGE_CHANGE_FACTOR = 4;

function listNonZeroAmounts({ doseMg, alternateDoseMg }: DoseRegimen): number[] {
  return [doseMg, alternateDoseMg ?? 0].filter(amount => amount > 0);
}

/**
 * Returns the question for a change by LARGE_CHANGE_FACTOR or more, such as `5 mg to 50 mg?`, and otherwise null.
 * Two drugs with conversion factors are compared by equivalent, and alternating amounts by highest, then by lowest.
 */
export function getLargeChangeQuestion(previous: DoseRegimen, next: DoseRegimen): string | null {
  const previousAmounts = listNonZeroAmounts(previous);
  const nextAmounts = listNonZeroAmounts(next);
  if (previousAmounts.length === 0 || nextAmounts.length === 0) return null;

  const previousFactor = toPrednisoneEquivalent(previous.drug, 1);
  const nextFactor = toPrednisoneEquivalent(next.drug, 1);
  const potencyRatio = previousFactor && nextFactor ? nextFactor / previousFactor : 1;
  const formatAmount = (doseMg: number, drug: string): string =>
    `${formatDoseMg(doseMg)} mg${previous.drug === next.drug ? '' : ` ${drug}`}`;

  for (const selectAmount of [Math.max, Math.min]) {
    const previousMg = selectAmount(...previousAmounts);
    const nextMg = selectAmount(...nextAmounts);
    const ratio = (nextMg / previousMg) * potencyRatio;
    if (roundDose(Math.max(ratio, 1 / ratio)) >= LARGE_CHANGE_FACTOR) {
      return `${formatAmount(previousMg, previous.drug)} to ${formatAmount(nextMg, next.drug)}?`;
    }
  }
  return null;
}
