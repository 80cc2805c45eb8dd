import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { createOptions } from '../../../component/form/options';
import { SegmentedControl } from '../../../component/form/SegmentedControl';
import { TextField } from '../../../component/form/TextField';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column, SplitRow } from '../../../component/layout/Flex';
import { Text } from '../../../component/theme/Text';
import type { FieldErrors } from '../../../utils/form/validation';
import { CARD_RADIUS } from '../../../utils/tokens/metrics';
import { getChosenDrug } from '../../../utils/treatment/dose/regimenForm';
import type { PhaseField, PhaseValues } from '../../../utils/treatment/taper/phaseForm';
import { AlternateDayFields, AmountField, DrugFields } from '../dose/RegimenFields';

const KIND_OPTIONS = createOptions<PhaseValues['kind']>({ decreasing: 'Step down', single: 'One step' });

interface PhaseFieldsProps {
  title: string;
  values: PhaseValues;
  errors: FieldErrors<PhaseField>;
  onChange(changes: Partial<PhaseValues>): void;
  onRemove?(): void;
}

const Frame = styled(Column)`
  padding: 12px;
  gap: 14px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${CARD_RADIUS}px;
`;

export function PhaseFields({ title, onRemove, ...fieldProps }: PhaseFieldsProps): ReactNode {
  const { values, errors, onChange } = fieldProps;
  const drug = getChosenDrug(values);
  const isDecreasing = values.kind === 'decreasing';
  const bindField = (field: PhaseField): { value: string; error?: string; onChange(text: string): void } => ({
    value: values[field],
    error: errors[field],
    onChange: text => onChange({ [field]: text }),
  });
  const dayCountField = (
    <TextField
      label={isDecreasing ? 'Every' : 'For'}
      unit="days"
      inputMode="numeric"
      maxLength={5}
      {...bindField('dayCount')}
    />
  );

  return (
    <Frame role="group" aria-label={title}>
      <SplitRow>
        <Text variant="heading" color="primary">
          {title}
        </Text>
        {onRemove && (
          <Button variant="text" isCompact label="Remove" accessibleName={`Remove ${title}`} onPress={onRemove} />
        )}
      </SplitRow>
      <SegmentedControl
        label="Kind of phase"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={kind => onChange({ kind })}
      />
      <DrugFields {...fieldProps} />
      <EqualColumns>
        <AmountField label={isDecreasing ? 'From' : 'Daily dose'} drug={drug} {...bindField('dose')} />
        {isDecreasing ? <AmountField label="Down by" {...bindField('decrement')} /> : dayCountField}
      </EqualColumns>
      {isDecreasing && (
        <EqualColumns>
          {dayCountField}
          <AmountField label="To" drug={drug} {...bindField('target')} />
        </EqualColumns>
      )}
      <AlternateDayFields
        {...fieldProps}
        hint={`For days 2, 4, 6 and so on of this phase.${isDecreasing ? ' This amount does not step down.' : ''}`}
      />
    </Frame>
  );
}
