import './panel.css';

import type { ReactNode } from 'react';

import type { BrowserServices } from '../services/createBrowserServices';
import { AnalyticsSection } from './AnalyticsSection';
import { DeviceSection } from './DeviceSection';
import { FaultSection } from './FaultSection';
import { ReminderSection } from './ReminderSection';
import { SampleSection } from './SampleSection';
import { WatchSection } from './WatchSection';

interface DevPanelProps {
  services: BrowserServices;
  wasSampleRefused: boolean;
}

export function DevPanel({ services, wasSampleRefused }: DevPanelProps): ReactNode {
  return (
    <div className="panel">
      <header>
        <strong>Dev panel</strong>
        <p>Controls the simulated phone. It is not part of the app.</p>
      </header>
      <div className="column">
        <SampleSection wasSampleRefused={wasSampleRefused} />
        <DeviceSection services={services} />
        <FaultSection services={services} />
      </div>
      <div className="column">
        <WatchSection services={services} />
        <ReminderSection scheduler={services.notificationScheduler} />
        <AnalyticsSection analytics={services.analytics} />
      </div>
    </div>
  );
}
