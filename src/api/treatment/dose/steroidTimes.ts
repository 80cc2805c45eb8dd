import { isLocalTime } from '../../../utils/date/recordTime';
import type { LocalTime } from '../../../utils/date/types';
import { DEFAULT_STEROID_TIMES } from '../../../utils/treatment/dose/steroidSlots';
import type { SqlExecutor } from '../../database/Database';
import { getProperty, setProperty } from '../../database/propertyRepository';

export async function loadSteroidTimes(executor: SqlExecutor): Promise<LocalTime[]> {
  const times = (await getProperty(executor, 'steroid-times'))?.split(',').filter(isLocalTime);
  return times?.length ? times : [...DEFAULT_STEROID_TIMES];
}

export function saveSteroidTimes(transaction: SqlExecutor, times: readonly LocalTime[]): Promise<void> {
  return setProperty(transaction, 'steroid-times', [...times].sort().join(','));
}
