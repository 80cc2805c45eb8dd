import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { CheckboxMark } from '../../../component/form/CheckboxMark';
import { Touchable } from '../../../component/form/Touchable';
import { Fill } from '../../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { changeRows, getRowValues } from '../../../utils/logging/dayLog/dayLogDraft';
import type { DayLogRow, RowValues } from '../../../utils/logging/dayLog/dayLogRows';
import { describeDayLogRow } from '../../../utils/logging/dayLog/describeDayLogRow';
import { ORGAN_NAMES } from '../../../utils/logging/entry/organs';
import { SeverityStepper } from '../fields/SeverityStepper';
import { useDayLog, useDayLogSelector } from './DayLogProvider';
import { RowDetailsDialog } from './RowDetailsDialog';

const Header = styled.View`
  flex-direction: row;
`;

const LabelTarget = styled(Touchable)`
  flex: 1;
  min-height: 56px;
  padding: 6px ${({ theme }) => (theme.isLargeText ? 4 : 16)}px 6px 0;
  gap: 12px;
  flex-direction: row;
  align-items: center;
`;

const CheckboxTarget = styled(LabelTarget)<{ $hasLabel: boolean }>`
  flex: ${({ $hasLabel }) => ($hasLabel ? 1 : 'none')};
  padding: 6px ${({ theme, $hasLabel }) => ($hasLabel && !theme.isLargeText ? 16 : 12)}px 6px 16px;
`;

const StepperSlot = styled.View`
  padding: 0 16px 8px;
`;

export const SymptomRow = memo(function SymptomRow({ row }: { row: DayLogRow }): ReactNode {
  const { navigate } = useNavigation();
  const { isLargeText } = useTheme();
  const { updateDraft } = useDayLog();
  const values = useDayLogSelector((_data, draft) => getRowValues(row, draft));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { isChecked, severity, organIds } = values;
  const { symptom, separateEntry } = row;
  const description = describeDayLogRow(row, isChecked, useToday(), useDateFormatter());
  const organNames = isChecked ? organIds.map(organId => ORGAN_NAMES[organId]).join(', ') : '';
  const changeValues = (changes: Partial<RowValues>): void => updateDraft(draft => changeRows(draft, [row], changes));

  const openSeparateEntry = separateEntry && (() => navigate('EntryForm', { entryId: separateEntry.id }));
  const openDetails = isChecked ? () => setIsDialogOpen(true) : openSeparateEntry;
  const readout = isChecked ? (
    <Text variant="figure" aria-live="polite">
      {severity === 0 ? 'None' : severity}
    </Text>
  ) : (
    <Text
      variant="secondary"
      color={separateEntry ? 'primary' : undefined}
      weight={separateEntry ? 'semibold' : undefined}
    >
      {separateEntry ? 'Open' : 'Not rated'}
    </Text>
  );
  const label = (
    <>
      <Fill>
        <Text variant={isLargeText ? 'control' : 'label'} weight="semibold">
          {symptom.name}
        </Text>
        <Text variant="secondary">
          <Text variant="secondary" color="primary">
            {organNames}
          </Text>
          {organNames && description ? ` · ${description}` : description}
        </Text>
        {isLargeText && readout}
      </Fill>
      {!isLargeText && readout}
    </>
  );

  return (
    <View>
      <Header>
        <CheckboxTarget
          role="checkbox"
          aria-label={symptom.name}
          aria-checked={isChecked}
          accessibilityHint={openDetails ? undefined : description}
          onPress={() => changeValues({ isChecked: !isChecked })}
          $hasLabel={!openDetails}
        >
          <CheckboxMark isChecked={isChecked} />
          {!openDetails && label}
        </CheckboxTarget>
        {openDetails && (
          <LabelTarget
            aria-label={[symptom.name, organNames, description, isChecked ? 'change details' : 'open entry']
              .filter(Boolean)
              .join(', ')}
            onPress={openDetails}
          >
            {label}
          </LabelTarget>
        )}
      </Header>
      {isChecked && (
        <StepperSlot>
          <SeverityStepper
            symptomName={symptom.name}
            severity={severity}
            onChange={value => changeValues({ isChecked, severity: value })}
          />
        </StepperSlot>
      )}
      {isDialogOpen && (
        <RowDetailsDialog row={row} values={values} onChange={changeValues} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
});
