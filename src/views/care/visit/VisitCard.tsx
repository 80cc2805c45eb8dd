import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { ListRow } from '../../../component/layout/ListRow';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { listQuestions } from '../../../utils/care/visit/listQuestions';
import { SPECIALTIES } from '../../../utils/care/visit/specialties';
import type { Visit } from '../../../utils/care/visit/types';
import { formatCount, joinDetails } from '../../../utils/text/format';
import { ActionCard } from '../ActionCard';

export function VisitCard({ visit }: { visit: Visit }): ReactNode {
  const { navigate } = useNavigation();
  const { formatFullDate, formatRelativeDate, formatTime } = useDateFormatter();
  const today = useToday();
  const dateText =
    visit.localDate < today ? formatFullDate(visit.localDate) : formatRelativeDate(visit.localDate, today);
  const { label } = SPECIALTIES[visit.specialty];
  const questionCount = listQuestions(visit.questions).length;
  const subtitle = joinDetails([
    visit.localTime ? `${dateText}, ${formatTime(visit.localTime)}` : dateText,
    visit.clinician,
    questionCount > 0 && formatCount(questionCount, 'question'),
  ]);
  return (
    <ActionCard
      row={
        <ListRow
          icon="stethoscope"
          title={label}
          subtitle={subtitle}
          onPress={() => navigate('VisitForm', { visitId: visit.id })}
        >
          {visit.notes ? (
            <Text variant="secondary" color="text" numberOfLines={2}>
              {visit.notes}
            </Text>
          ) : null}
        </ListRow>
      }
    >
      <Button
        variant="secondary"
        isCompact
        icon="file-text"
        label="Prepare report"
        accessibleName={`Prepare report, ${label}, ${dateText}`}
        onPress={() => navigate('Export', { visitId: visit.id })}
      />
    </ActionCard>
  );
}
