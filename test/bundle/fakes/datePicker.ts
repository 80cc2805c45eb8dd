import { getLocalTime, resolveRecordTime, toRecordTime } from '../../../src/utils/date/recordTime';
import { createFakeClock } from '../../platform/fakeClock';
import type { OperatingSystem } from './OperatingSystem';

/** Returns the picker's result: `timestamp` with its date or time in `timeZone` replaced by `value`. */
export function applySelection(timestamp: number, timeZone: string, value: string) {
  const clock = createFakeClock(timestamp, timeZone);
  const initialTime = toRecordTime(timestamp, clock);
  const { instant, utcOffsetMinutes } = value.includes(':')
    ? resolveRecordTime(initialTime.localDate, value, clock)
    : resolveRecordTime(value, getLocalTime(initialTime), clock);
  return { timestamp: instant, utcOffset: utcOffsetMinutes };
}

/** Android's date and time dialogs. On iOS the picker is a view. */
export function createDatePickerFake(system: OperatingSystem) {
  /** `selection` is a LocalDate or a LocalTime. With null, the user cancels. */
  const state = { selection: null as string | null };
  const createPickerModule = (action: string) => ({
    open: async ({ value, timeZoneName = system.timeZone }: { value: number; timeZoneName?: string }) =>
      state.selection
        ? { action, ...applySelection(value, timeZoneName, state.selection) }
        : { action: 'dismissedAction' },
  });
  const modules = {
    RNCDatePicker: createPickerModule('dateSetAction'),
    RNCTimePicker: createPickerModule('timeSetAction'),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };
  return Object.assign(state, { modules: system.isIos ? {} : modules });
}
