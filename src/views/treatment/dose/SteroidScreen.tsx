import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card, ListCard } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column } from '../../../component/layout/Flex';
import { ListRow } from '../../../component/layout/ListRow';
import { Screen } from '../../../component/layout/Screen';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useGetSteroidSummaryQuery, useListDoseSpansQuery } from '../../../redux/treatment/doseEndpoints';
import { MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import { stopDose } from '../../../utils/treatment/dose/recordDose';
import { describeSteroidSummary, type SteroidSummary } from '../../../utils/treatment/dose/steroidSummary';
import type { RootScreenProps } from '../../routes/routeParams';
import { DoseReviewCard } from '../doseReview/DoseReviewLink';
import { SteroidTimesDialog } from './SteroidTimesDialog';
import { useDoseCommands } from './useDoseCommands';

function SummaryCard({ summary }: { summary: SteroidSummary }): ReactNode {
  const { navigate } = useNavigation();
  const { showToast } = useFeedback();
  const { runCommand } = useDoseCommands();
  const today = useToday();
  const { title, details } = describeSteroidSummary(summary, today, useDateFormatter());
  const openEditor = (): void => navigate('DoseEditor');

  function requestStop(): void {
    if (summary.lastConfirmedDate < today) {
      void runCommand({ startDate: today, endDate: today }, (records, context) => stopDose(records, today, context));
    } else {
      showToast({
        message: 'Today has a dose. Record the stop on your first day without one.',
        action: { label: 'Change', onPress: openEditor },
      });
    }
  }

  return (
    <Card>
      <Column gap={2}>
        <Text variant="figure" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{details}</Text>
      </Column>
      <EqualColumns>
        <Button
          variant="secondary"
          isCompact
          label={summary.stopDate ? 'Start again' : 'Change dose'}
          onPress={openEditor}
        />
        {!summary.stopDate && <Button variant="secondary" isCompact label="Stop" onPress={requestStop} />}
      </EqualColumns>
    </Card>
  );
}

export function SteroidScreen({ navigation }: RootScreenProps<'Steroid'>): ReactNode {
  const today = useToday();
  const { formatTime } = useDateFormatter();
  const [isEditingTimes, setIsEditingTimes] = useState(false);
  const summaryQuery = useGetSteroidSummaryQuery(today);
  const range = { startDate: MIN_LOCAL_DATE, endDate: today };
  const spans = useListDoseSpansQuery(range).currentData ?? [];
  return (
    <Screen title="Steroid tablets" onBack={navigation.goBack}>
      <QueryResult query={summaryQuery}>
        {summary => (
          <>
            {summary ? (
              <SummaryCard summary={summary} />
            ) : (
              <EmptyState
                icon="pill"
                title="No steroid dose yet"
                message="Record your dose once, and Today lists it every day."
              >
                <Button label="Add steroid dose" icon="plus" onPress={() => navigation.navigate('DoseEditor')} />
              </EmptyState>
            )}
            <DoseReviewCard range={range} spans={spans} />
            <ListCard>
              {summary && (
                <ListRow
                  icon="clock"
                  title="Times of day"
                  subtitle={summary.times.map(formatTime).join(', ')}
                  onPress={() => setIsEditingTimes(true)}
                />
              )}
              <ListRow
                icon="calendar-plus"
                title="Add earlier doses"
                subtitle="Months or years at a time"
                onPress={() => navigation.navigate('EarlierDoses')}
              />
              {summary && (
                <ListRow
                  icon="list"
                  title="Dose records"
                  subtitle="Open History to correct one"
                  onPress={() =>
                    navigation.popTo('Tabs', { screen: 'History', params: { filter: { kinds: ['dose'] } } })
                  }
                />
              )}
            </ListCard>
            {summary && isEditingTimes && (
              <SteroidTimesDialog initialTimes={summary.times} onClose={() => setIsEditingTimes(false)} />
            )}
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
