import { formatCount } from '../../text/format';
import { joinProfileItems } from '../profile/describeProfile';
import type { SummaryPart, SummaryRow } from './types';

/** An empty field is unknown. "None" would tell a doctor that the patient has no allergy. */
export const NOT_ENTERED = 'Not entered';

type Nouns = [singular: string, plural?: string];

function listOmissionRows(omittedCount: number, nouns: Nouns): SummaryRow[] {
  return omittedCount > 0
    ? [{ boldPrefix: `Left out for space: ${formatCount(omittedCount, ...nouns)}.`, text: '' }]
    : [];
}

export function createFixedPart(...rows: SummaryRow[]): SummaryPart {
  return { priority: 2, itemCount: 0, listRows: () => rows };
}

/** Returns a part with a row per item. */
export function createRowPart(rows: SummaryRow[], priority: SummaryPart['priority'], ...nouns: Nouns): SummaryPart {
  return {
    priority,
    itemCount: rows.length,
    listRows: visibleCount => [...rows.slice(0, visibleCount), ...listOmissionRows(rows.length - visibleCount, nouns)],
  };
}

/** Returns a part with all `items` in one row. */
export function createListPart(
  boldPrefix: string,
  items: string[],
  priority: SummaryPart['priority'],
  ...nouns: Nouns
): SummaryPart {
  if (items.length === 0) return createFixedPart({ boldPrefix, text: NOT_ENTERED });
  return {
    priority,
    itemCount: items.length,
    listRows: visibleCount => [
      { boldPrefix, text: joinProfileItems(items.slice(0, visibleCount)) },
      ...listOmissionRows(items.length - visibleCount, nouns),
    ],
  };
}

/** Returns a part with a row per contact, so that no phone number runs into the next name. */
export function createContactPart(boldPrefix: string, contacts: string[], ...nouns: Nouns): SummaryPart {
  const rows = contacts.map(text => ({ boldPrefix, text }));
  return rows.length > 0 ? createRowPart(rows, 1, ...nouns) : createFixedPart({ boldPrefix, text: NOT_ENTERED });
}
