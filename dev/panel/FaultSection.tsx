import type { ReactNode } from 'react';

import { useObservable } from '../../src/component/platform/useObservable';
import type { BrowserServices } from '../services/createBrowserServices';
import { PanelSection } from './PanelSection';
import { FlagSwitch, Switch } from './Switch';

export function FaultSection({ services }: { services: BrowserServices }): ReactNode {
  const { permission } = services.notificationScheduler;
  return (
    <PanelSection title="Faults">
      <FlagSwitch label="Deny the camera" flag={services.photoPicker.isCameraDenied} />
      <Switch
        label="Deny notifications"
        isOn={useObservable(permission) === 'denied'}
        onChange={isDenied => permission.set(isDenied ? 'denied' : 'granted')}
      />
      <FlagSwitch label="Deny exact alarms" flag={services.notificationScheduler.isExactAlarmDenied} />
      <FlagSwitch label="Fail the next write" flag={services.sqlDatabase.shouldFailNextWrite} />
      <FlagSwitch label="Report damage at the next write" flag={services.sqlDatabase.shouldCorruptNextWrite} />
      <FlagSwitch label="Fail the next PDF" flag={services.pdfRenderer.shouldFailNextRender} />
    </PanelSection>
  );
}
