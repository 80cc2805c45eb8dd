import type { ReactNode } from 'react';

import { Field } from '../../../component/form/Field';
import { RadioList } from '../../../component/form/RadioList';
import { MMRC_WORDING } from '../../../utils/logging/scales/scaleWording';

const LABEL = 'Breathlessness (mMRC)';

interface MmrcFieldProps {
  value: number | null;
  lastGrade: number | null;
  error?: string;
  onChange(grade: number): void;
}

export function MmrcField({ value, lastGrade, error, onChange }: MmrcFieldProps): ReactNode {
  const options = MMRC_WORDING.grades.map((description, grade) => ({
    value: grade,
    label: `Grade ${grade}`,
    description,
    tag: grade === lastGrade ? 'Last time' : undefined,
  }));
  return (
    <Field label={LABEL} hint={MMRC_WORDING.credit} error={error}>
      <RadioList<number> label={LABEL} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
