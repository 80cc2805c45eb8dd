import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScoreCard } from '../../component/layout/ScoreCard';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { type CurrentDoseDescription, describeCurrentDose } from '../../utils/treatment/dose/describeDose';
import { useSettings } from '../settings/useSettings';
import { useSteroidToday } from '../treatment/dose/useSteroidToday';

/** Returns what `DoseCard` shows, or null if there is no dose. */
export function useCurrentDose(): CurrentDoseDescription | null {
  const steroidToday = useSteroidToday();
  const { doseUnit } = useSettings();
  const formatter = useDateFormatter();
  return steroidToday && describeCurrentDose(steroidToday.records, steroidToday.day.localDate, doseUnit, formatter);
}

export function DoseCard({ dose }: { dose: CurrentDoseDescription }): ReactNode {
  const { navigate } = useNavigation();
  return <ScoreCard {...dose} onPress={() => navigate('DoseEditor')} />;
}
