import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { getNumericParameter, getQueryParameter } from '../queryParameters';

export function createBrowserDevice(): FakeDevice {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const device = createFakeDevice({
    locale: `en-${new Intl.Locale(locale).maximize().region ?? 'GB'}`,
    uses24HourClock: !hour12,
    fontScale: getNumericParameter('textScale', 0.8, 3.6) ?? 1,
  });
  if (getQueryParameter('os') === 'android') device.operatingSystem = 'android';
  document.addEventListener('visibilitychange', () =>
    device.setLifecycleState(document.hidden ? 'background' : 'active'),
  );
  return device;
}
