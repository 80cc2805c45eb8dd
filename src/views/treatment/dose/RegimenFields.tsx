import type { ReactNode } from 'react';

import type { FieldProps } from '../../../component/form/Field';
import { SelectField } from '../../../component/form/SelectField';
import { SwitchRow } from '../../../component/form/SwitchRow';
import { TextField } from '../../../component/form/TextField';
import { ListCard } from '../../../component/layout/Card';
import type { FieldErrors } from '../../../utils/form/validation';
import { capitalizeFirstLetter } from '../../../utils/text/format';
import { formatConversion } from '../../../utils/treatment/dose/formatDose';
import { parseDose } from '../../../utils/treatment/dose/parseDose';
import { createRegimen } from '../../../utils/treatment/dose/regimen';
import {
  getChosenDrug,
  OTHER_DRUG_OPTION,
  type RegimenField,
  type RegimenValues,
} from '../../../utils/treatment/dose/regimenForm';
import { STEROID_DRUGS, toPrednisoneEquivalent } from '../../../utils/treatment/dose/steroidDrugs';

const DRUG_OPTIONS = [...STEROID_DRUGS, OTHER_DRUG_OPTION].map(value => ({
  value,
  label: capitalizeFirstLetter(value),
}));
const NO_FACTOR_HINT = 'Firn has no prednisone equivalent for this drug. It shows as taken and is left out of totals.';

interface RegimenFieldsProps {
  values: RegimenValues;
  errors: FieldErrors<RegimenField>;
  onChange(changes: Partial<RegimenValues>): void;
}

interface AmountFieldProps extends FieldProps {
  value: string;
  /** Shows the prednisone equivalent of the typed amount of this drug. */
  drug?: string;
  onChange(value: string): void;
}

export function AmountField({ drug, hint, ...props }: AmountFieldProps): ReactNode {
  const doseMg = parseDose(props.value).value;
  const conversion = drug && doseMg ? formatConversion(createRegimen(drug, doseMg, null)) : null;
  return (
    <TextField
      unit="mg"
      inputMode="decimal"
      selectTextOnFocus
      maxLength={12}
      hint={[conversion && `Equals ${conversion}.`, hint].filter(Boolean).join(' ')}
      {...props}
    />
  );
}

export function DrugFields({ values, errors, onChange }: RegimenFieldsProps): ReactNode {
  return (
    <>
      <SelectField
        label="Drug"
        hint={toPrednisoneEquivalent(getChosenDrug(values), 1) === null ? NO_FACTOR_HINT : undefined}
        options={DRUG_OPTIONS}
        value={values.drugOption}
        onChange={drugOption => onChange({ drugOption })}
      />
      {values.drugOption === OTHER_DRUG_OPTION && (
        <TextField
          label="Name of the drug"
          autoCorrect={false}
          maxLength={60}
          value={values.otherDrugName}
          error={errors.otherDrugName}
          onChange={otherDrugName => onChange({ otherDrugName })}
        />
      )}
    </>
  );
}

/** `hint` says on which days the second amount applies. */
export function AlternateDayFields({
  values,
  errors,
  hint,
  onChange,
}: RegimenFieldsProps & { hint: string }): ReactNode {
  return (
    <>
      <ListCard>
        <SwitchRow
          label="Alternate days"
          description="Two amounts, taken in turn"
          isOn={values.isAlternating}
          onChange={isAlternating => onChange({ isAlternating })}
        />
      </ListCard>
      {values.isAlternating && (
        <AmountField
          label="On the days between"
          hint={`${hint} Enter 0 for none.`}
          drug={getChosenDrug(values)}
          value={values.alternateDose}
          error={errors.alternateDose}
          onChange={alternateDose => onChange({ alternateDose })}
        />
      )}
    </>
  );
}
