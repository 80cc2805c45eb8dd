import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../component/form/Button';
import { Touchable } from '../../component/form/Touchable';
import { WrappingRow } from '../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { capitalizeFirstLetter, joinDetails } from '../../utils/text/format';
import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import type { DueIntake, IntakeStatus } from '../../utils/treatment/medication/types';
import type { IntakeRecorder } from '../treatment/medication/useIntakeRecorder';

const Frame = styled(WrappingRow)`
  padding: 9px 10px 9px 16px;
  justify-content: flex-end;
`;

const Summary = styled(Touchable)`
  flex-grow: 1;
  max-width: 100%;
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;

export function DueIntakeRow({ dueIntake, onRecord }: { dueIntake: DueIntake; onRecord: IntakeRecorder }): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate, formatTime } = useDateFormatter();
  const today = useToday();
  const { medication, scheduledTime, dueDate } = dueIntake;
  const overdueText =
    medication.schedule?.kind === 'every-n-weeks' ? `due ${formatDate(dueDate, today)}` : 'last night';
  const dueText = dueDate < today ? overdueText : formatTime(scheduledTime);
  const details = joinDetails([medication.dose, dueText]);

  function renderButton(status: IntakeStatus, variant: 'text' | 'secondary'): ReactNode {
    const label = capitalizeFirstLetter(status);
    return (
      <Button
        variant={variant}
        isCompact
        label={label}
        accessibleName={`${label}, ${medication.name}, ${dueText}`}

        onPress={() => onRecord(dueIntake, status)}
      />
    );
  }

  return (
    <Frame>
      <Summary
        aria-label={`${medication.name}, ${details}`}
        onPress={() => navigate('Medication', { seriesId: medication.seriesId })}
      >
        <Text variant="label">{medication.name}</Text>
        <Text variant="secondary">{details}</Text>
      </Summary>
      <WrappingRow $gap={14}>
        {renderButton('skipped', 'text')}
        {renderButton('taken', 'secondary')}
      </WrappingRow>
    </Frame>
  );
}
