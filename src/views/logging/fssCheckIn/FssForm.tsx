import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { FssFormData } from '../../../api/logging/fss/loadFssForm';
import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { RecordTimeField } from '../../../component/form/DateTimeFields';
import { Fill, Row } from '../../../component/layout/Flex';
import { Screen } from '../../../component/layout/Screen';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useAppDispatch, useMutation } from '../../../redux/hooks';
import { storeFssDraft } from '../../../redux/logging/formDraftThunks';
import { saveFssCheckInMutation } from '../../../redux/logging/fssEndpoints';
import { validateFssAnswers } from '../../../utils/logging/scales/fssAnswers';
import { FSS_WORDING } from '../../../utils/logging/scales/scaleWording';
import type { FssCheckIn } from '../../../utils/logging/scales/types';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { DeleteButton } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import { FssStatements } from './FssStatements';

interface FssFormProps extends FssFormData {
  title: string;
  onSaved(checkIn: FssCheckIn): void;
}

export function FssForm({ title, initialAnswers, origin, onSaved }: FssFormProps): ReactNode {
  const { goBack } = useNavigation();
  const { clock } = usePlatform();
  const saveCheckIn = useMutation(saveFssCheckInMutation);
  const dispatch = useAppDispatch();
  const { formatDate } = useDateFormatter();
  const startDate = formatDate(initialAnswers.time.localDate, useToday());
  const getDeletion = useRecordDeletion();
  const scrollRef = useRef<ScrollView>(null);
  const { values, errors, invalidSubmitCount, updateValues, submitForm, closeForm } = useRecordForm({
    getInitialValues: () => initialAnswers,
    isTimeLive: origin === 'new',
    isResumed: origin === 'draft',
    storeDraft: origin === 'stored' ? undefined : answers => dispatch(storeFssDraft(initialAnswers.id, answers)),
    validateValues: answers => validateFssAnswers(answers, clock.getNow()),
    saveRecord: saveCheckIn,
    successMessage: 'Check-in saved',
    navigateAfterSave: onSaved,
  });

  const progress = `${values.items.filter(item => item !== null).length} of ${values.items.length}`;
  const footer = (
    <Row gap={16}>
      <Text variant="secondary" weight="semibold">
        {`${progress} rated`}
      </Text>
      <Fill>
        <Button label="Save" isDisabled={values.items.includes(null)} onPress={submitForm} />
      </Fill>
    </Row>
  );
  return (
    <Screen
      title={title}
      footer={footer}
      invalidSubmitCount={invalidSubmitCount}
      scrollRef={scrollRef}
      onCancel={goBack}
    >
      {origin === 'draft' && (
        <Notice message={`These are your answers from ${startDate}. They have not been saved yet.`} />
      )}
      <FssStatements items={values.items} scrollRef={scrollRef} onChange={items => updateValues({ items })} />
      <RecordTimeField value={values.time} error={errors.time} onChange={time => updateValues({ time })} />
      <Text variant="secondary">{FSS_WORDING.credit}</Text>
      {origin === 'stored' && <DeleteButton deletion={getDeletion('fss', values.id)} onDeleted={closeForm} />}
    </Screen>
  );
}
