import type { ReactNode } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { getVisitTitle, SPECIALTIES } from '../../utils/care/visit/specialties';
import type { Visit } from '../../utils/care/visit/types';
import type { LocalDate } from '../../utils/date/types';
import { ORGAN_NAMES } from '../../utils/logging/entry/organs';

export function VisitNotice({
  visit,
  previousVisitDate,
}: {
  visit: Visit;
  previousVisitDate: LocalDate | null;
}): ReactNode {
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const organNames = SPECIALTIES[visit.specialty].organIds.map(id => ORGAN_NAMES[id].toLowerCase());
  const sentences = [
    `For your ${getVisitTitle(visit.specialty).toLowerCase()} on ${formatDate(visit.localDate, today)}.`,
    previousVisitDate && `The one before was on ${formatDate(previousVisitDate, today)}.`,
    organNames.length > 0 && `The PDF puts your ${organNames.join(' and ')} first.`,
  ];
  return <Notice icon="stethoscope" message={sentences.filter(Boolean).join(' ')} />;
}
