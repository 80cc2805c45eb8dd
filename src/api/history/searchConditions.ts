import { EVENT_KIND_LABELS, getEventName } from '../../utils/care/event/describeEvent';
import { getVisitTitle, SPECIALTIES } from '../../utils/care/visit/specialties';
import { FIXED_TITLES, INTAKE_STATUS_LABELS } from '../../utils/history/describeHistoryItem';
import { ACTIVITY_LEVEL_NAMES } from '../../utils/logging/dayLog/types';
import { COUGH_CHARACTERS, LESION_TYPES } from '../../utils/logging/entry/characteristics';
import { ORGAN_NAMES } from '../../utils/logging/entry/organs';
import type { RecordKind } from '../../utils/record/recordKinds';
import { foldText } from '../../utils/text/foldText';
import { matchFoldedText } from './matchFoldedText';
import { joinWithAnd, joinWithOr, sql, type SqlPart } from './sqlFragments';

/** Returns the condition under which one field of the table alias `record` has `term`, or null if it never has. */
type SearchField = (term: string) => SqlPart | null;

function matchText(expression: string): SearchField {
  return term => matchFoldedText(expression, term);
}

function matchTitle(kind: keyof typeof FIXED_TITLES): SearchField {
  return term => (foldText(FIXED_TITLES[kind]).includes(term) ? 'TRUE' : null);
}

function selectIdsByName(table: string, term: string): SqlPart {
  return sql`(SELECT id FROM ${table} WHERE ${matchFoldedText('name', term)})`;
}

function matchName(column: string, table: string): SearchField {
  // The unary plus keeps the planner on the index that gives the order.
  return term => sql`+${column} IN ${selectIdsByName(table, term)}`;
}

/** Matches a stored key of `definitions` by its label. `toCondition` receives the SQL list of the matching keys. */
function matchLabel<Key extends string, Definition>(
  definitions: Record<Key, Definition>,
  toCondition: (keys: string) => string,
  getLabel: (definition: Definition, key: Key) => string = String,
): SearchField {
  return term => {
    const keys = (Object.keys(definitions) as Key[]).filter(key =>
      foldText(getLabel(definitions[key], key)).includes(term),
    );
    return keys.length > 0 ? toCondition(`('${keys.join("', '")}')`) : null;
  };
}

/** The first test is evaluated once, and spares each entry a lookup if no trigger has the term. */
const matchTrigger: SearchField = term => {
  const triggerIds = selectIdsByName('symptom_trigger', term);
  return sql`(EXISTS ${triggerIds}
    AND EXISTS (SELECT 1 FROM entry_trigger WHERE entry_id = record.id AND +trigger_id IN ${triggerIds}))`;
};

/** The names and notes of each kind. Its row must show each of them, so that a match can be seen. */
const SEARCH_FIELDS: Record<RecordKind, readonly SearchField[]> = {
  'day-log': [
    matchTitle('day-log'),
    matchLabel(ACTIVITY_LEVEL_NAMES, keys => `activity_level IN ${keys}`),
    matchText('notes'),
  ],
  entry: [
    matchName('symptom_id', 'symptom'),
    matchLabel(
      COUGH_CHARACTERS,
      keys => `cough_character IN ${keys}`,
      ({ label }) => label,
    ),
    matchLabel(
      LESION_TYPES,
      keys => `lesion_type IN ${keys}`,
      ({ label }) => label,
    ),
    matchText('notes'),
    matchLabel(
      ORGAN_NAMES,
      keys => `EXISTS (SELECT 1 FROM entry_organ WHERE entry_id = record.id AND +organ_id IN ${keys})`,
    ),
    matchTrigger,
  ],
  'symptom-free-day': [matchTitle('symptom-free-day')],
  fss: [matchTitle('fss')],
  'fatigue-rating': [matchTitle('fatigue-rating')],
  dose: [matchText('drug')],
  course: [matchText('name'), matchText('taper_notes')],
  medication: [matchName('medication_id', 'medication'), matchText('description')],
  intake: [matchName('medication_id', 'medication'), matchLabel(INTAKE_STATUS_LABELS, keys => `+status IN ${keys}`)],
  visit: [
    matchLabel(
      SPECIALTIES,
      keys => `specialty IN ${keys}`,
      (_profile, specialty) => getVisitTitle(specialty),
    ),
    matchText(`concat_ws(' ', clinician, notes, questions)`),
  ],
  'test-result': [matchName('measure_id', 'test_measure')],
  event: [
    // Before a title, an event's name has a shorter label for its kind, or none.
    ...['', ' '].map(title =>
      matchLabel(
        EVENT_KIND_LABELS,
        keys => `(record.kind IN ${keys} AND title ${title ? '<>' : '='} '')`,
        (_label, kind) => getEventName({ kind, title }),
      ),
    ),
    matchText(`concat_ws(' ', title, note)`),
  ],
};

/** Returns the condition under which the `record` of `kind` has each term of one of `alternatives` in some field. */
export function createSearchCondition(kind: RecordKind, alternatives: readonly string[][]): SqlPart {
  const matchTerm = (term: string): SqlPart => joinWithOr(SEARCH_FIELDS[kind].flatMap(field => field(term) ?? []));
  return alternatives.length === 0 ? 'TRUE' : joinWithOr(alternatives.map(terms => joinWithAnd(terms.map(matchTerm))));
}
