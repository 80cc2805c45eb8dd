import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { Button } from '../../../component/form/Button';
import { Chip } from '../../../component/form/Chip';
import { WrappingRow } from '../../../component/layout/Flex';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useListUnrecordedDaysQuery } from '../../../redux/treatment/courseEndpoints';
import { useSaveDosesMutation } from '../../../redux/treatment/doseEndpoints';
import type { LocalDate } from '../../../utils/date/types';
import { formatCount } from '../../../utils/text/format';
import {
  chooseForAllDays,
  createChosenDoses,
  type DoseChoice,
  type DoseChoices,
  type UnrecordedDay,
} from '../../../utils/treatment/taper/unrecordedDays';
import { useAction } from '../../hooks/useAction';
import { useCloseGuard } from '../../hooks/useCloseGuard';
import { FormLoader } from '../../recordForm/FormLoader';
import type { RootScreenProps } from '../../routes/routeParams';
import { UnrecordedDayRow } from './UnrecordedDayRow';

const TITLE = 'Days with no record';

function ReviewForm({ days, onCancel }: { days: UnrecordedDay[]; onCancel(): void }): ReactNode {
  const { clock } = usePlatform();
  const [saveDoses] = useSaveDosesMutation();
  const runAction = useAction();
  const [choices, setChoices] = useState<DoseChoices>({});
  const isSavedRef = useRef(false);
  const chosenCount = Object.values(choices).filter(Boolean).length;
  const closeForm = useCloseGuard(chosenCount > 0);
  const newestFirst = useMemo(() => [...days].reverse(), [days]);
  const setChoice = useCallback(
    (date: LocalDate, choice: DoseChoice | undefined) => setChoices(previous => ({ ...previous, [date]: choice })),
    [],
  );

  async function recordDays(): Promise<void> {
    if (isSavedRef.current) return;
    const saveChosenDoses = (): Promise<void> => saveDoses(createChosenDoses(days, choices, clock)).unwrap();
    if (await runAction(saveChosenDoses, { successMessage: `${formatCount(chosenCount, 'day')} recorded` })) {
      isSavedRef.current = true;
      closeForm();
    }
  }

  const saveLabel = chosenCount === 0 ? 'Choose days to record' : `Record ${formatCount(chosenCount, 'day')}`;
  return (
    <Screen
      title={TITLE}
      onCancel={onCancel}
      footer={<Button label={saveLabel} isDisabled={chosenCount === 0} onPress={recordDays} />}
    >
      <Text variant="control" color="textSecondary">
        A planned dose counts only once you record it. Choose what you took. A day that you leave out carries over the
        dose recorded before it.
      </Text>
      <WrappingRow>
        <Chip label="All as planned" onPress={() => setChoices(chooseForAllDays(days, 'planned'))} />
        {days.some(day => day.carried) && (
          <Chip label="All as carried over" onPress={() => setChoices(chooseForAllDays(days, 'carried'))} />
        )}
      </WrappingRow>
      <Section
        title={formatCount(days.length, 'day')}
        accessory={
          <Button
            variant="text"
            isCompact
            label="Clear"
            isDisabled={chosenCount === 0}
            onPress={() => setChoices({})}
          />
        }
      >
        <PagedListCard
          items={newestFirst}
          pluralNoun="days"
          renderItem={day => (
            <UnrecordedDayRow key={day.localDate} day={day} choice={choices[day.localDate]} onChange={setChoice} />
          )}
        />
      </Section>
    </Screen>
  );
}

export function UnrecordedDosesScreen({ route, navigation }: RootScreenProps<'UnrecordedDoses'>): ReactNode {
  const query = useListUnrecordedDaysQuery({ courseId: route.params.courseId, today: useToday() });
  return (
    <FormLoader title={TITLE} query={query}>
      {days =>
        days?.length ? (
          <ReviewForm days={days} onCancel={navigation.goBack} />
        ) : (
          <Screen title={TITLE} onCancel={navigation.goBack}>
            <EmptyState icon={CalendarCheck} title="Every day of the plan so far has a record." />
          </Screen>
        )
      }
    </FormLoader>
  );
}
