import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { useCountTakenDosesQuery } from '../../../redux/treatment/medicationEndpoints';
import type { LocalDate } from '../../../utils/date/types';
import { getPauseRange } from '../../../utils/treatment/medication/stopForm';
import type { Medication, MedicationPeriod } from '../../../utils/treatment/medication/types';

interface LaterDosesNoticeProps {
  medication: Medication;
  period: MedicationPeriod;
  stopDate: LocalDate;
}

/** Says what stopping `period` on `stopDate` does to the doses that are recorded after that. */
export function LaterDosesNotice({ medication, period, stopDate }: LaterDosesNoticeProps): ReactNode {
  const range = getPauseRange(medication, period, stopDate);
  const doseCount = useCountTakenDosesQuery({ medicationId: medication.id, range }).currentData;
  if (!doseCount) return null;
  return (
    <Notice
      message={
        doseCount === 1
          ? '1 dose is recorded as taken after this date. It stays in History, and is counted apart from the scheduled doses.'
          : `${doseCount} doses are recorded as taken after this date. They stay in History, and are counted apart from the scheduled doses.`
      }
    />
  );
}
