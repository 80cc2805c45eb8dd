import { useRef, useState } from 'react';

import type { FieldErrors, ValidationResult } from '../../utils/form/validation';
import { useAction } from '../hooks/useAction';
import { useCloseGuard } from '../hooks/useCloseGuard';
import { useInvalidSubmit } from './useInvalidSubmit';

interface RecordFormOptions<Values, Valid, Field extends string> {
  /** Called once. A new record's id belongs in the result, so that a retried save cannot store it twice. */
  getInitialValues(): Values;
  validateValues(values: Values): ValidationResult<Valid, Field>;
  /** Resolves to false if the user backed out of a question, which keeps the form open. */
  saveRecord(record: Valid): Promise<unknown>;
  successMessage: string;
  /** Replaces going back after a save. */
  navigateAfterSave?(record: Valid): void;
}

export interface RecordFormControls {
  invalidSubmitCount: number;
  submitForm(): Promise<void>;
  /** Closes the screen without asking about changes. */
  closeForm(navigate?: () => void): void;
}

export interface RecordForm<Values, Field extends string> extends RecordFormControls {
  values: Values;
  /** Empty until the first invalid submit, and from then on updated with each change. */
  errors: FieldErrors<Field>;
  updateValues(changes: Partial<Values>): void;
}

/** The state of a form that edits one record. Render it with `RecordFormScreen`. */
export function useRecordForm<Values extends object, Valid, Field extends string>(
  options: RecordFormOptions<Values, Valid, Field>,
): RecordForm<Values, Field> {
  const { getInitialValues, validateValues, saveRecord, successMessage, navigateAfterSave } = options;
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const { invalidSubmitCount, reportInvalidSubmit } = useInvalidSubmit();
  const isSavedRef = useRef(false);
  const closeForm = useCloseGuard(JSON.stringify(values) !== JSON.stringify(initialValues));
  const runAction = useAction();

  async function submitForm(): Promise<void> {
    if (isSavedRef.current) return;
    const result = validateValues(values);
    if (!result.isValid) {
      reportInvalidSubmit();
    } else if (await runAction(() => saveRecord(result.value), { successMessage })) {
      isSavedRef.current = true;
      closeForm(navigateAfterSave && (() => navigateAfterSave(result.value)));
    }
  }

  const liveResult = invalidSubmitCount > 0 ? validateValues(values) : null;
  return {
    values,
    errors: liveResult?.isValid === false ? liveResult.errors : {},
    updateValues: changes => setValues(previous => ({ ...previous, ...changes })),
    invalidSubmitCount,
    submitForm,
    closeForm,
  };
}
