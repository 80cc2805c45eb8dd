import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { HistoryRow } from '../../component/history/HistoryRow';
import { ListCard } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { usePlatform, useToday } from '../../component/platform/PlatformProvider';
import { useMutation } from '../../redux/hooks';
import { saveSymptomFreeDayMutation, useGetTodayQuery } from '../../redux/today/todayEndpoints';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import type { HistoryPage } from '../../utils/history/types';
import { createSymptomFreeDay } from '../../utils/logging/entry/createSymptomFreeDay';
import { useHistoryActions } from '../history/useHistoryActions';
import { useAction } from '../hooks/useAction';
import { useRecordDeletion } from '../hooks/useRecordDeletion';

function SymptomFreeButton(): ReactNode {
  const { clock } = usePlatform();
  const saveSymptomFreeDay = useMutation(saveSymptomFreeDayMutation);
  const getDeletion = useRecordDeletion();
  const runAction = useAction();

  function markSymptomFree(): void {
    const day = createSymptomFreeDay(getCurrentRecordTime(clock));
    void runAction(() => saveSymptomFreeDay(day), {
      successMessage: 'Logged a day without symptoms',
      undo: getDeletion('symptom-free-day', day.id).deleteRecord,
    });
  }

  return <Button variant="secondary" label="No symptoms today" icon="sun" onPress={markSymptomFree} />;
}

function TodayEntries({ page, hasDayLog }: { page: HistoryPage; hasDayLog: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const { openItem } = useHistoryActions();
  // The week card shows the ratings of the day log.
  const items = page.items.filter(
    item =>
      !(item.kind === 'symptom-free-day' && item.isOverridden) && !(item.kind === 'entry' && item.record.dayLogId),
  );
  const isDayUnrated = page.items.every(item => item.kind === 'fatigue-rating');
  if (items.length === 0) {
    if (hasDayLog) return isDayUnrated && <SymptomFreeButton />;
    return (
      <EmptyState icon="notebook-pen" title="No entries yet — log how you feel today.">
        <SymptomFreeButton />
      </EmptyState>
    );
  }
  return (
    <Section title="Today's entries">
      <ListCard>
        {items.map(item => (
          <HistoryRow key={item.record.id} item={item} onPress={openItem} />
        ))}
      </ListCard>
      {page.olderPage && (
        <Button
          variant="text"
          label="More in History"
          onPress={() => navigate('Tabs', { screen: 'History', params: { filter: {} } })}
        />
      )}
      {isDayUnrated && <SymptomFreeButton />}
    </Section>
  );
}

export function TodayEntriesSection(): ReactNode {
  const today = useToday();
  const query = useGetTodayQuery(today, { selectFromResult: ({ data, isError }) => ({ data, isError }) });
  return (
    <QueryResult query={query}>
      {({ entryPage, dayLogSummaries }) => <TodayEntries page={entryPage} hasDayLog={today in dayLogSummaries} />}
    </QueryResult>
  );
}
