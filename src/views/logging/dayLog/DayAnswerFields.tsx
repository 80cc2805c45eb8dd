import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Chip } from '../../../component/form/Chip';
import { TextField } from '../../../component/form/TextField';
import { WrappingRow } from '../../../component/layout/Flex';
import { type DayAnswers, getDayAnswers } from '../../../utils/logging/dayLog/dayLogDraft';
import { ACTIVITY_LEVEL_NAMES, ACTIVITY_LEVELS } from '../../../utils/logging/dayLog/types';
import { OptionalChoiceField, OptionalLabel } from '../fields/OptionalChoiceField';
import { SleepQualityField } from '../fields/SleepQualityField';
import { useDayLog, useDayLogSelector } from './DayLogProvider';

const GridCell = styled.View`
  flex-grow: 1;
  min-width: 40%;
  max-width: 100%;
`;

function useDayAnswer<Name extends keyof DayAnswers>(
  name: Name,
): { value: DayAnswers[Name]; onChange(value: DayAnswers[Name]): void } {
  const { updateDraft } = useDayLog();
  return {
    value: useDayLogSelector((data, draft) => getDayAnswers(data, draft)[name]),
    onChange: value => updateDraft(draft => ({ ...draft, [name]: value })),
  };
}

export function ActivityField(): ReactNode {
  return (
    <OptionalChoiceField label="What could you do?" {...useDayAnswer('activityLevel')}>
      {({ label, value, onChange }) => (
        <WrappingRow role="radiogroup" aria-label={label}>
          {ACTIVITY_LEVELS.map(level => (
            <GridCell key={level}>
              <Chip
                role="radio"
                label={ACTIVITY_LEVEL_NAMES[level]}
                isSelected={level === value}
                onPress={() => onChange(level)}
              />
            </GridCell>
          ))}
        </WrappingRow>
      )}
    </OptionalChoiceField>
  );
}

export function DaySleepField(): ReactNode {
  return <SleepQualityField {...useDayAnswer('sleepQuality')} />;
}

export function DayNotesField(): ReactNode {
  return <TextField label="Notes" accessory={<OptionalLabel />} multiline {...useDayAnswer('notes')} />;
}
