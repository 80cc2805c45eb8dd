import type { ReactNode } from 'react';

import { Screen } from '../../../component/layout/Screen';
import { useDateFormatter, usePlatform } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { getLocalDate } from '../../../utils/date/recordTime';
import type { RootScreenProps } from '../../routes/routeParams';
import { useSettings } from '../useSettings';
import { DisclaimerCard } from './DisclaimerCard';

export function DisclaimerScreen({ navigation }: RootScreenProps<'Disclaimer'>): ReactNode {
  const { disclaimerAcceptedAt } = useSettings();
  const { formatFullDate } = useDateFormatter();
  const { clock } = usePlatform();
  return (
    <Screen title="Disclaimer" onBack={navigation.goBack}>
      <DisclaimerCard />
      {disclaimerAcceptedAt !== null && (
        <Text variant="secondary">{`You accepted this on ${formatFullDate(getLocalDate(disclaimerAcceptedAt, clock))}.`}</Text>
      )}
    </Screen>
  );
}
