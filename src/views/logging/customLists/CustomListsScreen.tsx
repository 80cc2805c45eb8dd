import type { ReactNode } from 'react';

import { NameDialog } from '../../../component/form/NameDialog';
import { Screen } from '../../../component/layout/Screen';
import { Text } from '../../../component/theme/Text';
import { useMutation } from '../../../redux/hooks';
import {
  updateSymptomMutation,
  updateTriggerMutation,
  useListSymptomsQuery,
  useListTriggersQuery,
} from '../../../redux/logging/catalogEndpoints';
import type { RootScreenProps } from '../../routes/routeParams';
import { CustomItemSection } from './CustomItemSection';
import { SymptomDialog } from './SymptomDialog';

export function CustomListsScreen({ navigation }: RootScreenProps<'CustomLists'>): ReactNode {
  const symptomsQuery = useListSymptomsQuery();
  const triggersQuery = useListTriggersQuery();
  const updateSymptom = useMutation(updateSymptomMutation);
  const updateTrigger = useMutation(updateTriggerMutation);
  return (
    <Screen title="Custom lists" onBack={navigation.goBack}>
      <Text variant="control" color="textSecondary">
        A new name also shows on past entries. Hiding takes an item off the form and leaves it on past entries.
      </Text>
      <CustomItemSection
        title="Custom symptoms"
        emptyMessage="None yet. To add one, tap “All symptoms” when you log a symptom."
        query={symptomsQuery}
        updateItem={updateSymptom}
        renderEditor={(symptom, props) => <SymptomDialog {...props} title="Rename symptom" symptom={symptom} />}
      />
      <CustomItemSection
        title="Custom triggers"
        emptyMessage="None yet. To add one, tap “New trigger” when you log a symptom."
        query={triggersQuery}
        updateItem={updateTrigger}
        renderEditor={(trigger, { onSave, ...props }) => (
          <NameDialog
            {...props}
            title="Rename trigger"
            initialName={trigger.name}
            onSave={name => onSave({ ...trigger, name })}
          />
        )}
      />
    </Screen>
  );
}
