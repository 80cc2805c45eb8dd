import type { RecordTime } from '../../date/types';
import type { SymptomFreeDay } from './types';

/** The id derives from the date, so a day has at most one mark. */
export function createSymptomFreeDay(time: RecordTime): SymptomFreeDay {
  return { id: `symptom-free-${time.localDate}`, time };
}
