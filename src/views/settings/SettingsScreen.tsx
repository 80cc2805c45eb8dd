import type { ReactNode } from 'react';

import { Button } from '../../component/form/Button';
import { ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Screen } from '../../component/layout/Screen';
import { Section } from '../../component/layout/Section';
import type { RootScreenProps } from '../routes/routeParams';
import { WatchStatusSection } from '../watch/WatchStatusSection';
import { AppLockRow } from './AppLockRow';
import { DoseUnitField } from './DoseUnitField';
import { OrganOrderRow } from './OrganOrderRow';
import { UsageCountsRow } from './UsageCountsRow';

export function SettingsScreen({ navigation: { goBack, navigate } }: RootScreenProps<'Settings'>): ReactNode {
  return (
    <Screen title="Settings" onBack={goBack}>
      <DoseUnitField />
      <Section title="Logging">
        <ListCard>
          <ListRow
            title="Custom symptoms and triggers"
            subtitle="Rename or hide the ones you added"
            onPress={() => navigate('CustomLists')}
          />
          <OrganOrderRow />
        </ListCard>
      </Section>
      <WatchStatusSection />
      <Section title="Privacy">
        <ListCard>
          <AppLockRow />
          <UsageCountsRow />
          <ListRow title="Privacy policy" onPress={() => navigate('PrivacyPolicy')} />
        </ListCard>
      </Section>
      <Section title="About Firn">
        <ListCard>
          <ListRow title="Disclaimer" onPress={() => navigate('Disclaimer')} />
          <ListRow title="Credits and licences" onPress={() => navigate('Credits')} />
          <ListRow title="Error log" onPress={() => navigate('ErrorLog')} />
        </ListCard>
      </Section>
      <Button variant="destructive" label="Delete all data" icon="trash" onPress={() => navigate('DeleteAllData')} />
    </Screen>
  );
}
