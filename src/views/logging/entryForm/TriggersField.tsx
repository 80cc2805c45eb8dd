import { type ReactNode, useState } from 'react';

import { Chip } from '../../../component/form/Chip';
import { CheckboxChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { NameDialog } from '../../../component/form/NameDialog';
import { toItemOptions } from '../../../component/form/options';
import { useMutation } from '../../../redux/hooks';
import { addTriggerMutation } from '../../../redux/logging/catalogEndpoints';
import { createCustomItem } from '../../../utils/record/catalogNames';
import { useAction } from '../../hooks/useAction';
import { OptionalLabel } from '../fields/OptionalChoiceField';
import { useDraftField, useEntryForm } from './EntryFormProvider';
import { useOfferedItems } from './useOfferedItems';

export function TriggersField(): ReactNode {
  const [triggers, offerTrigger] = useOfferedItems(useEntryForm().triggers);
  const [triggerIds, setTriggerIds] = useDraftField('triggerIds');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const addTrigger = useMutation(addTriggerMutation);
  const runAction = useAction();

  async function addAndSelectTrigger(name: string): Promise<void> {
    const trigger = await addTrigger(createCustomItem(name));
    offerTrigger(trigger);
    if (!triggerIds.includes(trigger.id)) setTriggerIds([...triggerIds, trigger.id]);
    setIsDialogOpen(false);
  }

  return (
    <Field label="Triggers" accessory={<OptionalLabel />}>
      <CheckboxChips label="Triggers" options={toItemOptions(triggers)} values={triggerIds} onChange={setTriggerIds}>
        <Chip label="New trigger" icon="plus" onPress={() => setIsDialogOpen(true)} />
      </CheckboxChips>
      {isDialogOpen && (
        <NameDialog
          title="New trigger"
          saveLabel="Add trigger"
          onSave={name => runAction(() => addAndSelectTrigger(name))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Field>
  );
}
