import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScoreCard } from '../../component/layout/ScoreCard';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { describeCurrentDose, describeRecordTime } from '../../utils/treatment/dose/describeDose';
import type { SteroidDose } from '../../utils/treatment/dose/types';
import { useSettings } from '../settings/useSettings';

export function DoseCard({ dose }: { dose: SteroidDose }): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const { nextDayNote, ...score } = describeCurrentDose(dose, today, useSettings().doseUnit);
  const recordTime = describeRecordTime(dose, today, useDateFormatter());
  return (
    <ScoreCard
      {...score}
      caption={nextDayNote ? `${nextDayNote}\n${recordTime}` : recordTime}
      onPress={() => navigate('DoseEditor')}
    />
  );
}
