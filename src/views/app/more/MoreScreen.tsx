import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import FileInput from 'lucide-react-native/icons/file-input';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Images from 'lucide-react-native/icons/images';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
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
          icon={Pill}
          title="Meds & courses"
          subtitle="Schedules and taper plans"
          onPress={() => navigate('Treatments')}
        />
        <ListRow
          icon={Stethoscope}
          title="Visits"
          subtitle="Questions and specialist reports"
          onPress={() => navigate('Visits')}
        />
        <ListRow
          icon={FlaskConical}
          title="Test results"
          subtitle="Lung function, blood tests, weight"
          onPress={() => navigate('TestResults')}
        />
        <ListRow
          icon={Flag}
          title="Events"
          subtitle="Flares, hospital stays, procedures"
          onPress={() => navigate('Events')}
        />
        <ListRow
          icon={Images}
          title="Photos"
          subtitle="By organ and date, side by side"
          onPress={() => navigate('Photos')}
        />
      </ListCard>
      <ListCard>
        <ListRow icon={Share} title="Export" subtitle="PDF report or CSV files" onPress={() => navigate('Export')} />
        <BackupRow />
        <ListRow
          icon={FileInput}
          title="Import"
          subtitle="From another app or a spreadsheet"
          onPress={() => navigate('Import')}
        />
      </ListCard>
      <ListCard>
        <ListRow icon={Bell} title="Reminders" onPress={() => navigate('Reminders')} />
        <ListRow icon={Settings} title="Settings" onPress={() => navigate('Settings')} />
      </ListCard>
    </Screen>
  );
}
