import { type ReactNode, useEffect, useState } from 'react';

import { LoadingScreen } from '../../../component/layout/LoadingScreen';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useAppStore } from '../../../redux/hooks';
import { invalidateQueries } from '../../../redux/journalApi';
import { selectDayLogDraft } from '../../../redux/logging/dayLogDraftSlice';
import { loadDayLogFormData } from '../../../redux/logging/dayLogEndpoints';
import { useFormData } from '../../../redux/useFormData';
import type { LocalDate } from '../../../utils/date/types';
import { getDefaultLogDate } from '../../../utils/logging/dayLog/dayLogTime';
import { createId } from '../../../utils/record/createId';
import { useClockTick } from '../../hooks/useClockTick';
import type { RootScreenProps } from '../../routes/routeParams';
import { DAY_LOG_TITLE, DayLogForm } from './DayLogForm';
import { DayLogProvider } from './DayLogProvider';
import { DaySelector } from './DaySelector';

export function DayLogScreen({ navigation, route }: RootScreenProps<'DayLog'>): ReactNode {
  const { clock } = usePlatform();
  const store = useAppStore();
  const [request, setRequest] = useState(() => ({
    date: route.params?.date ?? getDefaultLogDate(clock),
    formId: createId(),
  }));
  const [isDateLive, setIsDateLive] = useState(!route.params?.date);
  // While another day loads, `data` is still that of the previous one, so the screen stays in place.
  const query = useFormData(loadDayLogFormData, request);
  const { data, isError, refetch } = query;
  const isFormTouched = (): boolean => selectDayLogDraft(store.getState(), request.formId) !== undefined;

  function openDate(date: LocalDate): void {
    if (date === request.date) return;
    // The changes to the previous day stay as its draft, which Today must then offer.
    if (isFormTouched()) store.dispatch(invalidateQueries());
    setRequest({ date, formId: createId() });
  }

  function chooseDate(date: LocalDate): void {
    setIsDateLive(false);
    openDate(date);
  }

  useClockTick(() => {
    if (isDateLive && !isFormTouched()) openDate(getDefaultLogDate(clock));
  });

  // The full form of a row opens above this screen, and can add, edit or delete an entry of the day.
  useEffect(() => {
    let wasCovered = false;
    const unsubscribers = [
      navigation.addListener('blur', () => (wasCovered = true)),
      navigation.addListener('focus', () => wasCovered && refetch()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation, refetch]);

  if (!data || isError) return <LoadingScreen title={DAY_LOG_TITLE} query={query} onCancel={navigation.goBack} />;
  return (
    <DayLogProvider data={data} reloadData={refetch}>
      <DayLogForm
        daySelector={<DaySelector date={data.date} initialDate={route.params?.date} onChange={chooseDate} />}
      />
    </DayLogProvider>
  );
}
