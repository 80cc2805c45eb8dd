import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { isSameJson } from '../../utils/form/isSameJson';
import type { FieldErrors, ValidationResult } from '../../utils/form/validation';
import { useAction } from '../hooks/useAction';
import { useCloseGuard } from '../hooks/useCloseGuard';
import { useErrorReporter } from '../hooks/useErrorReporter';
import { useInvalidSubmit } from './useInvalidSubmit';
import { type LiveOptions, useLiveValues } from './useLiveValues';

const NO_ERRORS = {};

interface RecordFormOptions<Values, Valid, Field extends string> extends LiveOptions<Values> {
  /** Called once. A new record's id belongs in the result, so that a retried save cannot store it twice. */
  getInitialValues(): Values;
  validateValues(values: Values): ValidationResult<Valid, Field>;
  /** Resolves to false if the user backed out of a question, which keeps the form open. */
  saveRecord(record: Valid): Promise<unknown>;
  successMessage: string;
  /** Replaces going back after a save. */
  navigateAfterSave?(record: Valid): void;
  /** Keeps the unsaved values as a draft after each change. It receives null to delete the draft. */
  storeDraft?(values: Values | null): Promise<void>;
  /** True if the initial values are those of a draft, and so are unsaved. */
  isResumed?: boolean;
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
  /** Its identity is stable, and so is that of empty `errors`, so that a long form can memoise its rows. */
  updateValues(changes: Partial<Values> | ((values: Values) => Partial<Values>)): void;
}

/** The state of a form that edits one record. Render it with `RecordFormScreen`. */
export function useRecordForm<Values extends object, Valid, Field extends string>(
  options: RecordFormOptions<Values, Valid, Field>,
): RecordForm<Values, Field> {
  const { getInitialValues, validateValues, saveRecord, successMessage, navigateAfterSave, storeDraft } = options;
  const [initialValues] = useState(getInitialValues);
  const [changes, setChanges] = useState<Partial<Values> | null>(null);
  const { values, getCurrentValues } = useLiveValues(initialValues, changes, options);
  const { invalidSubmitCount, reportInvalidSubmit } = useInvalidSubmit();
  const isSavedRef = useRef(false);
  const hasChanges = options.isResumed === true || !isSameJson({ ...initialValues, ...changes }, initialValues);
  const closeForm = useCloseGuard(
    hasChanges,
    storeDraft && { keepDraft: () => storeDraft(values), discardDraft: () => storeDraft(null) },
  );
  const runAction = useAction();
  const reportError = useErrorReporter();

  // The values remain in the form after a failed write, and Save reports the failure if it persists.
  const persistChanges = useEffectEvent(
    () => void storeDraft?.(hasChanges ? getCurrentValues() : null).catch(reportError),
  );
  useEffect(() => {
    if (changes) persistChanges();
  }, [changes]);

  const updateValues = useCallback<RecordForm<Values, Field>['updateValues']>(
    update =>
      setChanges(previous => ({
        ...previous,
        ...(typeof update === 'function' ? update({ ...initialValues, ...previous }) : update),
      })),
    [initialValues],
  );

  async function submitForm(): Promise<void> {
    if (isSavedRef.current) return;
    const result = validateValues(getCurrentValues());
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
    errors: liveResult?.isValid === false ? liveResult.errors : NO_ERRORS,
    updateValues,
    invalidSubmitCount,
    submitForm,
    closeForm,
  };
}
