import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { Screen } from '../../../component/layout/Screen';
import { BackupRow } from './BackupRow';

export function MoreScreen(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Screen title="More">
      <ListCard>
        <ListRow
          icon="pill"
          title="Meds & courses"
          subtitle="Schedules and taper plans"
          onPress={() => navigate('Treatments')}
        />
        <ListRow
          icon="stethoscope"
          title="Visits"
          subtitle="Questions and specialist reports"
          onPress={() => navigate('Visits')}
        />
        <ListRow
          icon="flask-conical"
          title="Test results"
          subtitle="Lung function, blood tests, weight"
          onPress={() => navigate('TestResults')}
        />
        <ListRow
          icon="flag"
          title="Events"
          subtitle="Flares, hospital stays, procedures"
          onPress={() => navigate('Events')}
        />
        <ListRow
          icon="images"
          title="Photos"
          subtitle="By organ and date, side by side"
          onPress={() => navigate('Photos')}
        />
      </ListCard>
      <ListCard>
        <ListRow icon="share" title="Export" subtitle="PDF report or CSV files" onPress={() => navigate('Export')} />
        <BackupRow />
        <ListRow
          icon="file-input"
          title="Import"
          subtitle="From another app or a spreadsheet"
          onPress={() => navigate('Import')}
        />
      </ListCard>
      <ListCard>
        <ListRow icon="bell" title="Reminders" onPress={() => navigate('Reminders')} />
        <ListRow icon="settings" title="Settings" onPress={() => navigate('Settings')} />
      </ListCard>
    </Screen>
  );
}
