import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Sparkline } from '../../../component/chart/Sparkline';
import { ListRow } from '../../../component/layout/ListRow';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { formatTestNumber, formatTestValue } from '../../../utils/care/testResult/measureUnits';
import type { RecentResults } from '../../../utils/care/testResult/types';
import { toDayNumber } from '../../../utils/date/localDate';

export function MeasureRow({ measure, results }: RecentResults): ReactNode {
  const { navigate } = useNavigation();
  const { formatMediumDate } = useDateFormatter();
  const [latest, previous] = results;
  const latestText = `${formatTestValue(latest)} · ${formatMediumDate(latest.localDate)}`;
  const formatPrevious = previous?.unit === latest.unit ? formatTestNumber : formatTestValue;
  const previousText = previous && `Previous: ${formatPrevious(previous)} · ${formatMediumDate(previous.localDate)}`;
  const points = results
    .filter(result => result.unit === latest.unit)
    .map(result => ({ x: toDayNumber(result.localDate), y: result.value }));
  return (
    <ListRow
      title={measure.name}
      accessibleName={[measure.name, latestText, previousText].filter(Boolean).join(', ')}
      trailing={points.length > 1 ? <Sparkline points={points} /> : undefined}
      onPress={() => navigate('TestMeasure', { measureId: measure.id })}
    >
      <Text variant="secondary" weight="semibold" color="text">
        {latestText}
      </Text>
      {previousText && <Text variant="secondary">{previousText}</Text>}
    </ListRow>
  );
}
