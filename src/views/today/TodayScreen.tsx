import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { styled } from 'styled-components/native';

import { Button } from '../../component/form/Button';
import { WrappingRow } from '../../component/layout/Flex';
import { GradientScreen } from '../../component/layout/GradientScreen';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { RepairNotice } from '../backup/repair/RepairNotice';
import { OngoingEventsSection } from '../care/event/OngoingEventsSection';
import { ActiveCoursesSection } from './ActiveCoursesSection';
import { BackupNotice } from './BackupNotice';
import { ConfirmDoseButton } from './ConfirmDoseButton';
import { DraftNotice } from './DraftNotice';
import { DueMedicationsSection } from './DueMedicationsSection';
import { FutureDatedNotice } from './FutureDatedNotice';
import { LatestScores } from './LatestScores';
import { LogAgainSection } from './LogAgainSection';
import { NextVisitSection } from './NextVisitSection';
import { SteroidQuestions } from './SteroidQuestions';
import { TaperSection } from './TaperSection';
import { TodayEntriesSection } from './TodayEntriesSection';
import { WeekCard } from './WeekCard';

const TitleRow = styled(WrappingRow)`
  justify-content: space-between;
`;

const GrowingSlot = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

function FocusedStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

function TodayHeader(): ReactNode {
  const { navigate } = useNavigation();
  const { formatWeekdayDate } = useDateFormatter();
  const today = useToday();
  return (
    <>
      <FocusedStatusBar />
      <TitleRow>
        <View>
          <Text variant="secondary" color="onHeader">
            {formatWeekdayDate(today, today)}
          </Text>
          <Text variant="title" color="onHeader">
            Today
          </Text>
        </View>
        <Button
          variant="headerSecondary"
          isCompact
          label="Medical summary"
          onPress={() => navigate('MedicalSummary')}
        />
      </TitleRow>
      <Button variant="headerPrimary" label="Log symptom" icon="plus" onPress={() => navigate('EntryForm')} />
      <WrappingRow>
        <GrowingSlot>
          <Button variant="headerSecondary" isCompact label="FSS check-in" onPress={() => navigate('FssCheckIn')} />
        </GrowingSlot>
        <GrowingSlot>
          <ConfirmDoseButton />
        </GrowingSlot>
      </WrappingRow>
    </>
  );
}

/** Each section is absent when it has nothing to show. */
export function TodayScreen(): ReactNode {
  return (
    <GradientScreen header={<TodayHeader />}>
      <SteroidQuestions isBlocking />
      <WeekCard />
      <LogAgainSection />
      <RepairNotice />
      <FutureDatedNotice />
      <DraftNotice />
      <SteroidQuestions isBlocking={false} />
      <DueMedicationsSection />
      <TaperSection />
      <TodayEntriesSection />
      <LatestScores />
      <OngoingEventsSection />
      <NextVisitSection />
      <ActiveCoursesSection />
      <BackupNotice />
    </GradientScreen>
  );
}
