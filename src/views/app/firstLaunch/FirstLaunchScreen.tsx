import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { Button } from '../../../component/form/Button';
import { ListCard } from '../../../component/layout/Card';
import { GradientScreen } from '../../../component/layout/GradientScreen';
import { ListRow } from '../../../component/layout/ListRow';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { Logo } from '../../../component/theme/Logo';
import { Text } from '../../../component/theme/Text';
import type { RootScreenProps } from '../../routes/routeParams';
import { DisclaimerCard } from '../../settings/disclaimer/DisclaimerCard';
import { DoseUnitField } from '../../settings/DoseUnitField';
import { UsageCountsRow } from '../../settings/UsageCountsRow';
import { useSettings } from '../../settings/useSettings';
import { useSettingsUpdate } from '../../settings/useSettingsUpdate';
import { PreviousPhoneNotice } from './PreviousPhoneNotice';

function WelcomeHeader({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <Logo size={64} />
      <Text variant="title" color="onHeader">
        {title}
      </Text>
      <Text color="onHeader">{message}</Text>
    </>
  );
}

export function FirstLaunchScreen({ navigation }: RootScreenProps<'FirstLaunch'>): ReactNode {
  const { disclaimerAcceptedAt } = useSettings();
  const updateSettings = useSettingsUpdate();
  const { clock } = usePlatform();

  if (disclaimerAcceptedAt === null) {
    return (
      <GradientScreen
        key="disclaimer"
        header={
          <WelcomeHeader
            title="Welcome to Firn"
            message="A private journal for life with sarcoidosis. Log a symptom in seconds, see it over time, and hand each specialist a report."
          />
        }
        footer={
          <Button label="I understand" onPress={() => updateSettings({ disclaimerAcceptedAt: clock.getNow() })} />
        }
      >
        <DisclaimerCard />
        <Text variant="secondary">
          Sarcoidosis has also been called Besnier-Boeck-Schaumann disease and Boeck’s sarcoid. Firn is for every form
          of it, including Löfgren syndrome and Heerfordt syndrome.
        </Text>
      </GradientScreen>
    );
  }
  return (
    <GradientScreen
      key="preferences"
      header={<WelcomeHeader title="Before you start" message="You can change both of these later in Settings." />}
      footer={<Button label="Continue" onPress={() => updateSettings({ firstLaunchCompletedAt: clock.getNow() })} />}
    >
      <PreviousPhoneNotice />
      <DoseUnitField />
      <ListCard>
        <UsageCountsRow />
        <ListRow title="Privacy policy" onPress={() => navigation.navigate('PrivacyPolicy')} />
      </ListCard>
      <Button variant="secondary" label="Restore a backup" onPress={() => navigation.navigate('Restore')} />
    </GradientScreen>
  );
}
