import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { HistoryItem } from '../../utils/history/types';
import { useDeletion } from '../hooks/useDeletion';
import { useRecordDeletion } from '../hooks/useRecordDeletion';

export interface HistoryActions {
  openItem(item: HistoryItem): void;
  deleteItem(item: HistoryItem): Promise<boolean>;
}

export function useHistoryActions(): HistoryActions {
  const { navigate } = useNavigation();
  const confirmAndDelete = useDeletion();
  const getDeletion = useRecordDeletion();

  return useMemo(() => {
    const deleteItem: HistoryActions['deleteItem'] = item => confirmAndDelete(getDeletion(item.kind, item.record.id));

    function openItem(item: HistoryItem): void {
      const { id } = item.record;
      switch (item.kind) {
        case 'day-log':
          return navigate('DayLog', { date: item.record.time.localDate });
        case 'entry':
          return navigate('EntryForm', { entryId: id });
        case 'symptom-free-day':
          // It has no field to edit.
          return void deleteItem(item);
        case 'fss':
          return navigate('FssCheckIn', { checkInId: id });
        case 'fatigue-rating':
          return navigate('FatigueRating', { ratingId: id });
        case 'dose':
          return navigate('DoseEditor', { doseId: id });
        case 'course':
          return navigate('Course', { courseId: id });
        case 'medication':
          return navigate('Medication', { medicationId: id });
        case 'intake':
          return navigate('IntakeForm', { intakeId: id });
        case 'visit':
          return navigate('VisitForm', { visitId: id });
        case 'test-result':
          return navigate('TestResultForm', { resultId: id });
        case 'event':
          return navigate('EventForm', { eventId: id });
      }
      return item satisfies never;
    }

    return { openItem, deleteItem };
  }, [navigate, confirmAndDelete, getDeletion]);
}
