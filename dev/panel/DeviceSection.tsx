import { type ReactNode, useSyncExternalStore } from 'react';

import { setQueryParameter } from '../queryParameters';
import type { BrowserServices } from '../services/createBrowserServices';
import { PanelSection } from './PanelSection';
import { FlagSwitch, Switch } from './Switch';

export function DeviceSection({ services: { device, authenticator } }: { services: BrowserServices }): ReactNode {
  const { fontScale } = useSyncExternalStore(device.subscribeToPreferences, device.getPreferences);
  const lifecycleState = useSyncExternalStore(device.subscribeToLifecycle, device.getLifecycleState);
  const fontScaleText = `${Math.round(fontScale * 100)}%`;

  function reloadWithSystem(operatingSystem: string): void {
    setQueryParameter('os', operatingSystem);
    location.reload();
  }

  function setFontScale(text: string): void {
    setQueryParameter('textScale', text);
    device.setPreferences({ fontScale: Number(text) });
  }

  function setInBackground(isInBackground: boolean): void {
    if (device.operatingSystem === 'ios') device.setLifecycleState('inactive');
    device.setLifecycleState(isInBackground ? 'background' : 'active');
  }

  return (
    <PanelSection title="Device">
      <label className="row">
        System
        <select value={device.operatingSystem} onChange={event => reloadWithSystem(event.target.value)}>
          <option value="ios">iPhone</option>
          <option value="android">Android</option>
        </select>
      </label>
      <label className="row">
        Text size {fontScaleText}
        <input
          type="range"
          min={1}
          max={2}
          step={0.1}
          value={fontScale}
          aria-valuetext={fontScaleText}
          onChange={event => setFontScale(event.target.value)}
        />
      </label>
      <Switch label="App in the background" isOn={lifecycleState === 'background'} onChange={setInBackground} />
      <FlagSwitch label="Passcode set" flag={authenticator.hasPasscode} />
      <FlagSwitch label="Unlock succeeds" flag={authenticator.shouldSucceed} />
    </PanelSection>
  );
}
