import type { ReactNode } from 'react';

import { RadioChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { createOptions } from '../../../component/form/options';
import { SegmentedControl } from '../../../component/form/SegmentedControl';
import { SwitchRow } from '../../../component/form/SwitchRow';
import { TextField } from '../../../component/form/TextField';
import { ListCard } from '../../../component/layout/Card';
import { useToday } from '../../../component/platform/PlatformProvider';
import { saveEventMutation, useGetEventQuery } from '../../../redux/care/eventEndpoints';
import { useMutation } from '../../../redux/hooks';
import { EVENT_KIND_LABELS } from '../../../utils/care/event/describeEvent';
import { createEventDraft, getMaxEventDate, isDraftOngoing, validateEvent } from '../../../utils/care/event/eventForm';
import type { DatePrecision, HealthEvent } from '../../../utils/care/event/types';
import { skipToken } from '../../../utils/libraries/reduxToolkit';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { END_LABELS, EventDateField, START_LABELS } from './EventDateField';

const KIND_OPTIONS = createOptions(EVENT_KIND_LABELS);
const PRECISION_OPTIONS = createOptions<DatePrecision>({ day: 'Day', month: 'Month', year: 'Year' });

function EventForm({ title, event }: { title: string; event: HealthEvent | null | undefined }): ReactNode {
  const saveEvent = useMutation(saveEventMutation);
  const getDeletion = useRecordDeletion();
  const maxDate = getMaxEventDate(event, useToday());
  const form = useRecordForm({
    getInitialValues: () => createEventDraft(event, maxDate),
    liveDateKey: event ? undefined : 'startDate',
    validateValues: draft => validateEvent(draft, maxDate),
    saveRecord: saveEvent,
    successMessage: 'Event saved',
  });
  const { values, errors, updateValues } = form;
  const isOngoing = isDraftOngoing(values, maxDate);
  return (
    <RecordFormScreen title={title} form={form} deletion={event && getDeletion('event', event.id)}>
      <Field label="What happened" error={errors.kind}>
        <RadioChips
          label="What happened"
          options={KIND_OPTIONS}
          value={values.kind}
          onChange={kind => updateValues({ kind })}
        />
      </Field>
      <TextField
        label="Title"
        hint="A few words for charts and reports, such as “left eye” or “chest CT”."
        value={values.title}
        error={errors.title}
        onChange={newTitle => updateValues({ title: newTitle })}
      />
      <Field label="Date it by" hint="For an old event, the month or year is enough.">
        <SegmentedControl
          label="Date it by"
          options={PRECISION_OPTIONS}
          value={values.datePrecision}
          onChange={datePrecision => updateValues({ datePrecision })}
        />
      </Field>
      <EventDateField
        labels={START_LABELS}
        precision={values.datePrecision}
        value={values.startDate}
        error={errors.startDate}
        onChange={startDate => updateValues({ startDate })}
      />
      <ListCard>
        <SwitchRow
          label="Ongoing"
          description="It has not ended yet."
          isOn={isOngoing}
          onChange={isOn => updateValues({ isOngoing: isOn })}
        />
      </ListCard>
      {!isOngoing && (
        <EventDateField
          labels={END_LABELS}
          precision={values.datePrecision}
          value={values.endDate ?? values.startDate}
          error={errors.endDate}
          onChange={endDate => updateValues({ endDate, isOngoing: false })}
        />
      )}
      <TextField
        label="Note"
        hint="It goes in a PDF only if you switch on “Event notes”."
        multiline
        value={values.note}
        onChange={note => updateValues({ note })}
      />
    </RecordFormScreen>
  );
}

export function EventFormScreen({ route }: RootScreenProps<'EventForm'>): ReactNode {
  const eventId = route.params?.eventId;
  const title = eventId ? 'Edit event' : 'Add event';
  return (
    <FormLoader title={title} query={useGetEventQuery(eventId ?? skipToken)}>
      {event => <EventForm title={title} event={event} />}
    </FormLoader>
  );
}
