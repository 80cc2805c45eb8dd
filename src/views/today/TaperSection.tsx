import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../component/form/Button';
import { ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { addDays } from '../../utils/date/localDate';
import { joinDetails } from '../../utils/text/format';
import { createDose, getDefaultDoseTime } from '../../utils/treatment/dose/createDose';
import { findRegularDose, getLastConfirmedDate } from '../../utils/treatment/dose/effectiveDoses';
import { formatDayRegimen, formatRegimen } from '../../utils/treatment/dose/formatDose';
import { recordDose } from '../../utils/treatment/dose/recordDose';
import { isSameRegimen } from '../../utils/treatment/dose/regimen';
import type { DoseRegimen, StoredTaperStep } from '../../utils/treatment/dose/types';
import { listDoseSpans } from '../../utils/treatment/doseReview/doseSpans';
import { listPlanChanges } from '../../utils/treatment/taper/plannedDoses';
import { useDoseCommands } from '../treatment/dose/useDoseCommands';
import { type SteroidToday, useSteroidToday } from '../treatment/dose/useSteroidToday';
import { DoseReviewRow } from '../treatment/doseReview/DoseReviewLink';
import { ScrollAnchor } from './ScrollAnchor';

function TaperCard({ records, day, lastStep }: SteroidToday & { lastStep: StoredTaperStep }): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const { runCommand } = useDoseCommands();
  const { localDate: today, record, regularDose, planned } = day;
  const taken = record ?? day.carried;
  const isDifferent = planned !== null && !(taken && isSameRegimen(planned, taken));
  const nextChange = listPlanChanges(records.steps.filter(step => step.endDate >= today)).find(
    step => step.startDate > today,
  );
  const yesterday = addDays(today, -1);
  // The records say nothing about the days before their first regular dose, unless the journal has none before today.
  const firstDate =
    findRegularDose(records.doses, yesterday)?.time.localDate ?? (records.steps[0] ?? lastStep).startDate;
  const reviewRange = { startDate: firstDate, endDate: yesterday };
  const uncountedSpans = listDoseSpans(records, reviewRange).filter(
    span => span.unconfirmedDayCount + span.plannedDayCount > 0 && !span.dose?.isContinuationUnknown,
  );

  const renderRecordButton = (kind: 'planned' | 'carried-over', regimen: DoseRegimen): ReactNode => (
    <Button
      variant="secondary"
      isCompact
      label="Record"
      accessibleName={`Record ${kind} dose: ${formatDayRegimen(regimen)}`}
      onPress={() =>
        runCommand({ startDate: today, endDate: today }, (currentRecords, context) => {
          const dose = createDose(regimen, getDefaultDoseTime(today, context.clock), kind === 'carried-over');
          return recordDose(currentRecords, dose, context);
        })
      }
    />
  );

  return (
    <ListCard>
      {planned && (
        <ListRow
          title={formatDayRegimen(planned)}
          subtitle={joinDetails(['Planned for today', record && !isDifferent && 'recorded'])}
          trailing={isDifferent && !record?.isSingleDay && renderRecordButton('planned', planned)}
        />
      )}
      {isDifferent && record && <ListRow title={formatDayRegimen(record)} subtitle="Recorded today" />}
      {isDifferent && !record && regularDose && taken && (
        <ListRow
          title={formatDayRegimen(taken)}
          subtitle={`Carried over from ${formatDate(getLastConfirmedDate(regularDose), today)}`}
          trailing={renderRecordButton('carried-over', taken)}
        />
      )}
      <ListRow
        title={
          nextChange
            ? `Next change: ${formatRelativeDate(nextChange.startDate, today)}`
            : `Plan ends: ${formatRelativeDate(lastStep.endDate, today)}`
        }
        subtitle={nextChange && formatRegimen(nextChange)}
        onPress={() => navigate('Course', { courseId: (nextChange ?? lastStep).courseId })}
      />
      {uncountedSpans.length > 0 && <DoseReviewRow range={reviewRange} spans={uncountedSpans} />}
    </ListCard>
  );
}

export function TaperSection(): ReactNode {
  const steroidToday = useSteroidToday();
  const lastStep = steroidToday?.records.steps.filter(step => step.endDate >= steroidToday.day.localDate).at(-1);
  if (!steroidToday || !lastStep || steroidToday.day.planOverlap) return null;
  return (
    <ScrollAnchor id="taper-plan">
      <Section title="Taper plan">
        <TaperCard {...steroidToday} lastStep={lastStep} />
      </Section>
    </ScrollAnchor>
  );
}
