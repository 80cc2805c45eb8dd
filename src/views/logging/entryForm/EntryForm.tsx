import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { Screen } from '../../../component/layout/Screen';
import { useAppDispatch } from '../../../redux/hooks';
import { finishDraft } from '../../../redux/logging/entryDraftThunks';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { DeleteButton } from '../../recordForm/RecordFormScreen';
import { ConditionalFields } from './ConditionalFields';
import { DraftSummary, NotesField, OrgansField, SeverityField, SleepField } from './DraftFields';
import { useDraftSelector, useEntryForm } from './EntryFormProvider';
import { PhotosField } from './PhotosField';
import { SteroidRow } from './SteroidRow';
import { SymptomAndTimeFields } from './SymptomAndTimeFields';
import { TriggersField } from './TriggersField';
import { useEntrySubmit } from './useEntrySubmit';

interface EntryFormProps {
  title: string;
  isPrefilled: boolean;
  onAddAnother(presetValues: Partial<EntryDraft>): void;
}

function DeleteEntryButton(): ReactNode {
  const { formId, initialDraft, closeForm } = useEntryForm();
  const dispatch = useAppDispatch();
  const deletion = useRecordDeletion()('entry', initialDraft.id);
  return (
    <DeleteButton
      deletion={{ ...deletion, deleteRecord: () => dispatch(finishDraft(formId, deletion.deleteRecord)) }}
      onDeleted={closeForm}
    />
  );
}

export function EntryForm({ title, isPrefilled, onAddAnother }: EntryFormProps): ReactNode {
  const { goBack } = useNavigation();
  const { storedValues, isResumed, closeForm } = useEntryForm();
  const { invalidSubmitCount, errors, submitEntry } = useEntrySubmit();
  const time = useDraftSelector(draft => draft.time);
  const footer = (
    <>
      {(isPrefilled || isResumed) && <DraftSummary />}
      <Button label="Save" onPress={() => submitEntry(() => closeForm())} />
    </>
  );
  return (
    <Screen title={title} footer={footer} invalidSubmitCount={invalidSubmitCount} onCancel={goBack}>
      {isResumed && <Notice message="This is where you left off. These changes have not been saved yet." />}
      <SymptomAndTimeFields symptomError={errors.symptom} timeError={errors.time} />
      <SeverityField />
      <OrgansField error={errors.organIds} />
      <ConditionalFields mmrcError={errors.mmrc} />
      <SteroidRow time={time} />
      <TriggersField />
      <SleepField />
      <PhotosField countError={errors.photos} />
      <NotesField />
      {storedValues ? (
        <DeleteEntryButton />
      ) : (
        <Button
          variant="secondary"
          label="Save and add another"
          icon="list-plus"
          onPress={() => submitEntry(onAddAnother)}
        />
      )}
    </Screen>
  );
}
