import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EqualColumns } from '../../component/layout/EqualColumns';
import { ScoreCard } from '../../component/layout/ScoreCard';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { formatFssMean, getFssTotal } from '../../utils/logging/scales/fss';
import { DoseCard, useCurrentDose } from './DoseCard';
import { useTodayValue } from './useTodayValue';

export function LatestScores(): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const latestDose = useCurrentDose();
  const latestFss = useTodayValue('latestFss');
  if (!latestFss && !latestDose) return null;
  return (
    <EqualColumns>
      {latestFss && (
        <ScoreCard
          title="Fatigue (FSS)"
          value={formatFssMean(getFssTotal(latestFss.items))}
          unit="of 7"
          caption={formatDate(latestFss.time.localDate, today)}
          onPress={() => navigate('Tabs', { screen: 'Insights' })}
        />
      )}
      {latestDose && <DoseCard dose={latestDose} />}
    </EqualColumns>
  );
}
