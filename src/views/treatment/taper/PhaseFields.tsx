import type { ReactNode } from 'react';

import { createOptions } from '../../../component/form/options';
import { SegmentedControl } from '../../../component/form/SegmentedControl';
import { TextField } from '../../../component/form/TextField';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import type { FieldErrors } from '../../../utils/form/validation';
import { getChosenDrug } from '../../../utils/treatment/dose/regimenForm';
import type { PhaseField, PhaseValues } from '../../../utils/treatment/taper/phaseForm';
import { FieldGroup } from '../dose/FieldGroup';
import { AlternateDayFields, AmountField, DrugFields } from '../dose/RegimenFields';

const KIND_OPTIONS = createOptions<PhaseValues['kind']>({ decreasing: 'Step down', single: 'One step' });

interface PhaseFieldsProps {
  title: string;
  values: PhaseValues;
  errors: FieldErrors<PhaseField>;
  onChange(changes: Partial<PhaseValues>): void;
  onRemove?(): void;
}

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
    <FieldGroup title={title} onRemove={onRemove}>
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
        hint={
          isDecreasing
            ? 'This amount does not step down. The preview shows which amount each step starts with.'
            : 'The preview shows which amount the step starts with.'
        }
      />
    </FieldGroup>
  );
}
