import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';

import type { IntakeFormData } from '../../../api/treatment/medication/loadIntakeForm';
import { RadioChips } from '../../../component/form/ChipGroup';
import { RecordTimeField } from '../../../component/form/DateTimeFields';
import { Field } from '../../../component/form/Field';
import { createOptions } from '../../../component/form/options';
import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useGetIntakeFormQuery, useSaveIntakeMutation } from '../../../redux/treatment/medicationEndpoints';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { createIntake } from '../../../utils/treatment/medication/createIntake';
import { validateIntake } from '../../../utils/treatment/medication/intakeForm';
import { getRowForDate } from '../../../utils/treatment/medication/seriesRows';
import type { IntakeStatus } from '../../../utils/treatment/medication/types';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';

const TITLE = 'Medication record';
const STATUS_OPTIONS = createOptions<IntakeStatus>({ taken: 'Taken', skipped: 'Skipped' });

function IntakeForm({ series, storedIntake }: IntakeFormData): ReactNode {
  const { clock } = usePlatform();
  const [saveIntake] = useSaveIntakeMutation();
  const getDeletion = useRecordDeletion();
  const form = useRecordForm({
    getInitialValues: () =>
      storedIntake ?? createIntake({ medication: series.rows[0] }, 'taken', getCurrentRecordTime(clock)),
    validateValues: intake => validateIntake(intake, storedIntake, series, clock.getNow()),
    saveRecord: intake => saveIntake(intake).unwrap(),
    successMessage: `${TITLE} saved`,
  });
  const { values, errors, updateValues } = form;

  return (
    <RecordFormScreen title={TITLE} form={form} deletion={storedIntake && getDeletion('intake', storedIntake.id)}>
      <ListCard>
        <ListRow icon={Tablets} title={series.name} subtitle={getRowForDate(series, values.time.localDate).dose} />
      </ListCard>
      <Field label="Status">
        <RadioChips
          label="Status"
          options={STATUS_OPTIONS}
          value={values.status}
          onChange={status => updateValues({ status })}
        />
      </Field>
      <RecordTimeField value={values.time} error={errors.time} onChange={time => updateValues({ time })} />
    </RecordFormScreen>
  );
}

export function IntakeFormScreen({ route }: RootScreenProps<'IntakeForm'>): ReactNode {
  const query = useGetIntakeFormQuery(route.params);
  return (
    <FormLoader title={TITLE} query={query}>
      {data => data && <IntakeForm {...data} />}
    </FormLoader>
  );
}
