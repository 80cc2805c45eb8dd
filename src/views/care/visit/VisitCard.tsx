import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { listQuestions } from '../../../utils/care/visit/listQuestions';
import { SPECIALTIES } from '../../../utils/care/visit/specialties';
import type { Visit } from '../../../utils/care/visit/types';
import { formatCount, joinDetails } from '../../../utils/text/format';

const ButtonSlot = styled.View`
  padding: 0 16px 14px;
`;

export function VisitCard({ visit }: { visit: Visit }): ReactNode {
  const { navigate } = useNavigation();
  const { formatFullDate, formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const dateText =
    visit.localDate < today ? formatFullDate(visit.localDate) : formatRelativeDate(visit.localDate, today);
  const { label } = SPECIALTIES[visit.specialty];
  const questionCount = listQuestions(visit.questions).length;
  return (
    <ListCard>
      <View>
        <ListRow
          icon={Stethoscope}
          title={label}
          subtitle={joinDetails([dateText, questionCount > 0 && formatCount(questionCount, 'question')])}
          onPress={() => navigate('VisitForm', { visitId: visit.id })}
        >
          {visit.notes ? (
            <Text variant="secondary" color="text" numberOfLines={2}>
              {visit.notes}
            </Text>
          ) : null}
        </ListRow>
        <ButtonSlot>
          <Button
            variant="secondary"
            isCompact
            icon={FileText}
            label="Prepare report"
            accessibleName={`Prepare report, ${label}, ${dateText}`}
            onPress={() => navigate('Export', { visitId: visit.id })}
          />
        </ButtonSlot>
      </View>
    </ListCard>
  );
}
