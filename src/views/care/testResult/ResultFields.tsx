import { type ReactNode, useState } from 'react';

import { createOptions } from '../../../component/form/options';
import { SegmentedControl } from '../../../component/form/SegmentedControl';
import { TextField } from '../../../component/form/TextField';
import { Column } from '../../../component/layout/Flex';
import { Text } from '../../../component/theme/Text';
import { listKnownUnits } from '../../../utils/care/testResult/measureUnits';
import { changeMeasure, type ResultDraft, splitQualifier } from '../../../utils/care/testResult/resultDraft';
import type { MeasureWithUnits } from '../../../utils/care/testResult/types';
import type { ResultField } from '../../../utils/care/testResult/validateTestResult';
import type { FieldErrors } from '../../../utils/form/validation';
import { MeasureField } from './MeasureField';
import { UnitField } from './UnitField';

/** A number keypad has neither sign. */
const SIGN_OPTIONS = createOptions<string>({ '': 'Exactly', '<': 'Less than', '>': 'More than' });

interface ResultFieldsProps {
  measures: MeasureWithUnits[];
  draft: ResultDraft;
  errors: FieldErrors<ResultField>;
  onChange(draft: ResultDraft): void;
}

/** The fields of one result. If its test is known from the start, the long list of tests comes last. */
export function ResultFields({ measures, draft, errors, onChange }: ResultFieldsProps): ReactNode {
  const { measure, valueText, unit } = draft;
  const [isMeasureFirst] = useState(measure === null);
  const { qualifier, numberText } = splitQualifier(valueText);
  const measureField = (
    <MeasureField
      measures={measures}
      value={measure}
      error={errors.measure}
      onChange={newMeasure => onChange(changeMeasure(draft, newMeasure))}
    />
  );
  return (
    <>
      {isMeasureFirst && measureField}
      {measure && (
        <UnitField
          key={measure.id}
          knownUnits={listKnownUnits(measure)}
          value={unit}
          error={errors.unit}
          onChange={newUnit => onChange({ ...draft, unit: newUnit })}
        />
      )}
      <Column key={`value-${measure?.id}`}>
        <TextField
          label="Value"
          accessory={measure && <Text variant="secondary">{measure.name}</Text>}
          inputMode="decimal"
          autoFocus={measure !== null && valueText === ''}
          unit={unit ?? undefined}
          value={valueText}
          error={errors.value}
          onChange={text => onChange({ ...draft, valueText: text })}
        />
        <SegmentedControl
          label="The result is"
          options={SIGN_OPTIONS}
          value={qualifier?.charAt(0) ?? ''}
          onChange={sign => onChange({ ...draft, valueText: sign + numberText })}
        />
      </Column>
      {!isMeasureFirst && measureField}
    </>
  );
}
