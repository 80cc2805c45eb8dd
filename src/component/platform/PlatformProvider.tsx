import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { createDateFormatter, type DateFormatter } from '../../utils/date/dateFormatter';
import { getToday } from '../../utils/date/recordTime';
import type { Clock, LocalDate } from '../../utils/date/types';
import type { Device, DevicePreferences } from '../../utils/device/types';
import { shallowEqual } from '../../utils/libraries/reduxToolkit';
import { createRequiredContext } from './createRequiredContext';
import type { PlatformComponents } from './PlatformComponents';
import { subscribeToClock } from './subscribeToClock';

/** The part of the platform that rendering needs. */
interface RenderingPlatform {
  clock: Clock;
  device: Device;
  components: PlatformComponents;
}

const [PlatformContext, usePlatform] = createRequiredContext<RenderingPlatform>('PlatformProvider');
const [PreferencesContext, useDevicePreferences] = createRequiredContext<DevicePreferences>('PlatformProvider');
const [DateFormatterContext, useDateFormatter] = createRequiredContext<DateFormatter>('PlatformProvider');
const [TodayContext, useToday] = createRequiredContext<LocalDate>('PlatformProvider');

export { useDateFormatter, useDevicePreferences, usePlatform, useToday };

function useLivePreferences(device: Device): DevicePreferences {
  const [preferences, setPreferences] = useState(() => device.getPreferences());
  useEffect(
    () =>
      device.subscribeToPreferences(() => {
        const latest = device.getPreferences();
        setPreferences(previous => (shallowEqual(previous, latest) ? previous : latest));
      }),
    [device],
  );
  return preferences;
}

function useLiveDate(clock: Clock, device: Device): LocalDate {
  const [today, setToday] = useState(() => getToday(clock));
  useEffect(() => subscribeToClock(clock, device, () => setToday(getToday(clock))), [clock, device]);
  return today;
}

export function PlatformProvider({
  clock,
  device,
  components,
  children,
}: PropsWithChildren<RenderingPlatform>): ReactNode {
  const platform = useMemo(() => ({ clock, device, components }), [clock, device, components]);
  const preferences = useLivePreferences(device);
  const dateFormatter = useMemo(() => createDateFormatter(preferences), [preferences]);
  const today = useLiveDate(clock, device);
  return (
    <PlatformContext value={platform}>
      <PreferencesContext value={preferences}>
        <DateFormatterContext value={dateFormatter}>
          <TodayContext value={today}>{children}</TodayContext>
        </DateFormatterContext>
      </PreferencesContext>
    </PlatformContext>
  );
}
