import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TaperStatus } from '../../api/treatment/course/loadTaperStatus';
import { Button } from '../../component/form/Button';
import { ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { useDateFormatter, usePlatform, useToday } from '../../component/platform/PlatformProvider';
import { useGetTaperStatusQuery } from '../../redux/treatment/courseEndpoints';
import type { LocalDate } from '../../utils/date/types';
import { formatCount, joinDetails } from '../../utils/text/format';
import { createDose, getDefaultDoseTime } from '../../utils/treatment/dose/createDose';
import { getDifferingPlan } from '../../utils/treatment/dose/doseContext';
import { formatDayRegimen, formatRegimen } from '../../utils/treatment/dose/formatDose';
import { getCarriedRegimen } from '../../utils/treatment/dose/regimen';
import type { DoseRegimen } from '../../utils/treatment/dose/types';
import { getPlannedRegimen } from '../../utils/treatment/taper/plannedDoses';
import { useDoseRecording } from '../treatment/dose/useDoseRecording';

function TaperCard({ status, today }: { status: TaperStatus; today: LocalDate }): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const recordDose = useDoseRecording();
  const { courseId, step, previousDose, nextChange, differingDayCount } = status;
  const differingPlan = getDifferingPlan(status, today);
  const carried = previousDose && getCarriedRegimen(previousDose, today);
  const isRecorded = previousDose?.time.localDate === today;

  const renderRecordButton = (kind: 'planned' | 'carried-over', regimen: DoseRegimen): ReactNode => (
    <Button
      variant="secondary"
      isCompact
      label="Record"
      accessibleName={`Record ${kind} dose: ${formatDayRegimen(regimen)}`}
      onPress={() => recordDose(createDose(regimen, getDefaultDoseTime(today, clock), kind === 'carried-over'))}
    />
  );

  return (
    <ListCard>
      {step && (
        <ListRow
          title={formatDayRegimen(getPlannedRegimen(step, today))}
          subtitle={joinDetails(['Planned for today', isRecorded && !differingPlan && 'recorded'])}
          trailing={differingPlan && renderRecordButton('planned', differingPlan)}
        />
      )}
      {differingPlan && carried && (
        <ListRow
          title={formatDayRegimen(carried)}
          subtitle={
            isRecorded ? 'Recorded today' : `Carried over from ${formatDate(previousDose.time.localDate, today)}`
          }
          trailing={!isRecorded && renderRecordButton('carried-over', carried)}
        />
      )}
      <ListRow
        title={
          nextChange
            ? `Next change: ${formatRelativeDate(nextChange.startDate, today)}`
            : `Plan ends: ${formatRelativeDate(status.lastDate, today)}`
        }
        subtitle={nextChange ? formatRegimen(nextChange) : undefined}
        onPress={() => navigate('Course', { courseId: nextChange?.courseId ?? courseId })}
      />
      {differingDayCount > 0 && (
        <ListRow
          title="Review days with no record"
          subtitle={`The plan differs on ${formatCount(differingDayCount, 'earlier day')}`}
          onPress={() => navigate('UnrecordedDoses', { courseId })}
        />
      )}
    </ListCard>
  );
}

export function TaperSection(): ReactNode {
  const today = useToday();
  // `data` would pair yesterday's step with today's date until the refetch finishes.
  const { currentData: status } = useGetTaperStatusQuery(today);
  if (!status) return null;
  return (
    <Section title="Taper plan">
      <TaperCard status={status} today={today} />
    </Section>
  );
}
