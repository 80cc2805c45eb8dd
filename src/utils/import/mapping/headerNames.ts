import { foldText } from '../../text/foldText';
import { normalizeName } from '../../text/names';
import { toKeyword } from '../cellText';

function splitNames(...lists: string[]): readonly string[] {
  return lists.flatMap(list => list.split(', '));
}

/** For each role, its header names as `getHeaderName` returns them, in order of preference. English comes first. */
export const HEADER_NAMES = {
  date: splitNames(
    'date, date formatted, date time, date and time, datetime, timestamp, entry date, observation date',
    'datum, day, fecha, data, dato, paivamaara, pvm, dagsetning',
  ),
  time: splitNames('time, time of day', 'uhrzeit, zeit, tijd, heure, hora, ora, tid, klokkeslett, aika'),
  symptom: splitNames(
    'symptom, symptom name, symptoms',
    'symptome, symptomes, symptoom, symptomen, klacht, klachten, sintoma, sintomas, sintomo, sintomi, symtom, symptomer, oire',
  ),
  severity: splitNames(
    'severity, rating, rating amount, symptom severity, intensity, score, level, value, observation value, amount, result',
    'starke, wert, intensitat, ernst, waarde, intensite, valeur, intensidad, valor, intensita, valore, varde, verdi, vaerdi, arvo',
  ),
  organs: splitNames('organs, organ'),
  triggers: splitNames('triggers, trigger, tags', 'ausloser'),
  notes: splitNames(
    'notes, note, comments, comment, remarks',
    'notizen, notiz, bemerkungen, bemerkung, anmerkungen, kommentar, notities, opmerkingen, opmerking, remarques',
    'commentaires, commentaire, notas, comentarios, observaciones, commenti, anteckningar, notater, noter, muistiinpanot',
  ),
};

export const CATEGORY_HEADER_PATTERN = /\b(?:[ck]ategor\w+|type|kind|group|section)$/;

/** The header of a column that names what each row measures, which need not be a symptom. */
export const ITEM_HEADER_PATTERN = /\b(?:item|tracker|trackable|metric|measure|variable|question|what)(?: name)?$/;

/** Returns the folded words of `header` without brackets or punctuation: `severity` for `Severity (0–10):`. */
export function getHeaderName(header: string): string {
  return normalizeName(foldText(toKeyword(header)).replace(/[([][^([]*[)\]]|\d{1,4} ?[-–] ?\d+|[_/:.*&?-]/g, ' '));
}

export function isDateHeader(cell: string): boolean {
  return /\D\D/.test(cell) && HEADER_NAMES.date.includes(getHeaderName(cell));
}
