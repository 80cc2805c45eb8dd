import { memo, type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Row } from '../../../component/layout/Flex';
import { getRowErrors } from '../../../utils/form/rowErrors';
import type { FieldErrors } from '../../../utils/form/validation';
import { getChosenDrug, OTHER_DRUG_OPTION } from '../../../utils/treatment/dose/regimenForm';
import type { EarlierDosesField, PeriodValues } from '../../../utils/treatment/doseReview/earlierDosesForm';
import { FieldGroup } from '../dose/FieldGroup';
import { AlternateDayFields, AmountField, DrugFields } from '../dose/RegimenFields';

interface PeriodFieldsProps {
  title: string;
  values: PeriodValues;
  /** The errors of every row, or undefined if there are none. */
  formErrors: FieldErrors<EarlierDosesField> | undefined;
  isRemovable: boolean;
  /** A null `values` removes the row. */
  onReplace(id: string, values: PeriodValues | null): void;
}

export const PeriodFields = memo(function PeriodFields({
  title,
  values,
  formErrors = {},
  isRemovable,
  onReplace,
}: PeriodFieldsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(values.drugOption === OTHER_DRUG_OPTION);
  const errors = getRowErrors(formErrors, values.id);
  const onChange = (changes: Partial<PeriodValues>): void => onReplace(values.id, { ...values, ...changes });
  const drug = getChosenDrug(values);
  return (
    <FieldGroup title={title} onRemove={isRemovable ? () => onReplace(values.id, null) : undefined}>
      <EqualColumns>
        <DateField
          label="From"
          value={values.startDate}
          error={errors.startDate}
          onChange={startDate => onChange({ startDate })}
        />
        <DateField
          label="To"
          value={values.endDate}
          error={errors.endDate}
          onChange={endDate => onChange({ endDate })}
        />
      </EqualColumns>
      <AmountField
        label={drug ? `Daily dose of ${drug}` : 'Daily dose'}
        drug={drug}
        value={values.dose}
        error={errors.dose}
        onChange={dose => onChange({ dose })}
      />
      {isExpanded ? (
        <>
          <DrugFields values={values} errors={errors} onChange={onChange} />
          <AlternateDayFields
            values={values}
            errors={errors}
            hint="For days 2, 4, 6 and so on of this period."
            onChange={onChange}
          />
        </>
      ) : (
        <Row>
          <Button
            variant="text"
            isCompact
            label="Other drug or alternate days"
            accessibleName={`Other drug or alternate days, ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      )}
    </FieldGroup>
  );
});
