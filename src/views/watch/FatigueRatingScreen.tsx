import type { ReactNode } from 'react';

import { RecordTimeField } from '../../component/form/DateTimeFields';
import { Field } from '../../component/form/Field';
import { RatingScale } from '../../component/form/RatingScale';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { useMutation } from '../../redux/hooks';
import { useFormData } from '../../redux/useFormData';
import { loadFatigueRating, saveFatigueRatingMutation } from '../../redux/watch/fatigueRatingEndpoints';
import { validateRecordTime } from '../../utils/date/recordTime';
import { toValidationResult } from '../../utils/form/validation';
import type { FatigueRating } from '../../utils/logging/scales/types';
import { FATIGUE_RATINGS } from '../../utils/watch/fatigueRating';
import { useRecordDeletion } from '../hooks/useRecordDeletion';
import { FormLoader } from '../recordForm/FormLoader';
import { RecordFormScreen } from '../recordForm/RecordFormScreen';
import { useRecordForm } from '../recordForm/useRecordForm';
import type { RootScreenProps } from '../routes/routeParams';

const TITLE = 'Fatigue rating';

function FatigueRatingForm({ record }: { record: FatigueRating }): ReactNode {
  const { clock } = usePlatform();
  const saveRating = useMutation(saveFatigueRatingMutation);
  const getDeletion = useRecordDeletion();
  const form = useRecordForm({
    getInitialValues: () => record,
    validateValues: values =>
      toValidationResult({ time: validateRecordTime(values.time, clock.getNow()) }, () => values),
    saveRecord: saveRating,
    successMessage: 'Fatigue rating saved',
  });
  const { values, errors, updateValues } = form;

  return (
    <RecordFormScreen title={TITLE} form={form} deletion={getDeletion('fatigue-rating', record.id)}>
      <Field label="Fatigue" hint="A quick rating from your watch. It is kept apart from your FSS check-ins.">
        <RatingScale
          label="Fatigue"
          maxRating={FATIGUE_RATINGS.length}
          lowestLabel="Least"
          highestLabel="Most"
          value={values.rating}
          onChange={rating => updateValues({ rating })}
        />
      </Field>
      <RecordTimeField value={values.time} error={errors.time} onChange={time => updateValues({ time })} />
    </RecordFormScreen>
  );
}

export function FatigueRatingScreen({ route }: RootScreenProps<'FatigueRating'>): ReactNode {
  return (
    <FormLoader title={TITLE} query={useFormData(loadFatigueRating, route.params.ratingId)}>
      {record => record && <FatigueRatingForm record={record} />}
    </FormLoader>
  );
}
