import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '../../../component/form/Button';
import { RecordTimeField } from '../../../component/form/DateTimeFields';
import { Fill, Row } from '../../../component/layout/Flex';
import { Screen } from '../../../component/layout/Screen';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useSaveFssCheckInMutation } from '../../../redux/logging/fssEndpoints';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { createEmptyFssAnswers, type FssAnswers, validateFssAnswers } from '../../../utils/logging/scales/fssAnswers';
import { FSS_WORDING } from '../../../utils/logging/scales/scaleWording';
import type { FssCheckIn } from '../../../utils/logging/scales/types';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { DeleteButton } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import { FssStatements } from './FssStatements';

interface FssFormProps {
  title: string;
  storedCheckIn: FssCheckIn | null;
  onSaved(checkIn: FssCheckIn): void;
}

export function FssForm({ title, storedCheckIn, onSaved }: FssFormProps): ReactNode {
  const { goBack } = useNavigation();
  const { clock } = usePlatform();
  const [saveCheckIn] = useSaveFssCheckInMutation();
  const getDeletion = useRecordDeletion();
  const scrollRef = useRef<ScrollView>(null);
  const { values, errors, invalidSubmitCount, updateValues, submitForm, closeForm } = useRecordForm({
    getInitialValues: (): FssAnswers => storedCheckIn ?? createEmptyFssAnswers(getCurrentRecordTime(clock)),
    validateValues: answers => validateFssAnswers(answers, clock.getNow()),
    saveRecord: checkIn => saveCheckIn(checkIn).unwrap(),
    successMessage: 'Check-in saved',
    navigateAfterSave: onSaved,
  });

  const progress = `${values.items.filter(item => item !== null).length} of ${values.items.length}`;
  const footer = (
    <Row $gap={16}>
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
      <FssStatements items={values.items} scrollRef={scrollRef} onChange={items => updateValues({ items })} />
      <RecordTimeField value={values.time} error={errors.time} onChange={time => updateValues({ time })} />
      <Text variant="secondary">{FSS_WORDING.credit}</Text>
      {storedCheckIn && <DeleteButton deletion={getDeletion('fss', storedCheckIn.id)} onDeleted={closeForm} />}
    </Screen>
  );
}
