import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TodaySummary } from '../../api/today/loadToday';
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
import type { LocalDate } from '../../utils/date/types';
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

function TodayEntries({ summary, today }: { summary: TodaySummary; today: LocalDate }): ReactNode {
  const { navigate } = useNavigation();
  const { openItem } = useHistoryActions();
  const { items, isTruncated } = summary.entries;
  const isDayUnrated =
    items.every(item => item.kind === 'fatigue-rating') &&
    !summary.daySeverities.some(({ date, severity }) => date === today && severity !== null);
  if (items.length === 0) {
    if (today in summary.dayLogSummaries) return isDayUnrated && <SymptomFreeButton />;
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
      {isTruncated && (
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
  return <QueryResult query={query}>{summary => <TodayEntries summary={summary} today={today} />}</QueryResult>;
}
