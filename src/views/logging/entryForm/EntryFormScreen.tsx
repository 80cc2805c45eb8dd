import { type ReactNode, useState } from 'react';

import type { EntryFormRequest } from '../../../api/logging/entry/loadEntryForm';
import { loadEntryFormData } from '../../../redux/logging/entryEndpoints';
import { useFormData } from '../../../redux/useFormData';
import { createId } from '../../../utils/record/createId';
import { FormLoader } from '../../recordForm/FormLoader';
import type { RootScreenProps } from '../../routes/routeParams';
import { EntryForm } from './EntryForm';
import { EntryFormProvider } from './EntryFormProvider';

export function EntryFormScreen({ route }: RootScreenProps<'EntryForm'>): ReactNode {
  const [request, setRequest] = useState<EntryFormRequest & { formId: string }>(() => ({
    ...route.params,
    formId: createId(),
  }));
  const query = useFormData(loadEntryFormData, request);
  const title = (query.data ? query.data.storedValues : request.entryId) ? 'Edit entry' : 'Log symptom';
  return (
    <FormLoader key={request.formId} title={title} query={query}>
      {data =>
        data && (
          <EntryFormProvider formId={request.formId} data={data}>
            <EntryForm
              title={title}
              isPrefilled={!data.storedValues && data.initialDraft.symptom !== null}
              onAddAnother={presetValues => setRequest({ presetValues, formId: createId() })}
            />
          </EntryFormProvider>
        )
      }
    </FormLoader>
  );
}
