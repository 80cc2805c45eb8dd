import { memo, type ReactNode, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Insights } from '../../api/insights/loadInsights';
import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { RadioChips } from '../../component/form/ChipGroup';
import { type SingleChoiceProps, toItemOptions } from '../../component/form/options';
import { SegmentedControl } from '../../component/form/SegmentedControl';
import { SelectField } from '../../component/form/SelectField';
import { Column } from '../../component/layout/Flex';
import { Screen } from '../../component/layout/Screen';
import { useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { useGetInsightsQuery } from '../../redux/insights/insightsEndpoints';
import { listJournalChanges } from '../../utils/insights/changes';
import { type Drug, listDrugs, summarizeDosePeriod } from '../../utils/insights/dosePeriods';
import { formatCount } from '../../utils/text/format';
import { SCREEN_MARGIN } from '../../utils/tokens/metrics';
import type { RootScreenProps } from '../routes/routeParams';
import { ChooseRowsButton } from './ChooseRowsButton';
import { DosePeriodCard } from './DosePeriodCard';
import { RangeControl } from './RangeControl';

const PAGE_SIZE = 12;
const MAX_SEGMENT_COUNT = 3;

/** Many drugs scroll sideways, so that the periods stay in view. */
function DrugControl(props: SingleChoiceProps<string> & { value: string }): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return <SelectField {...props} />;
  if (props.options.length <= MAX_SEGMENT_COUNT) return <SegmentedControl {...props} />;
  return (
    <ScrollView
      horizontal
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
    >
      <RadioChips {...props} />
    </ScrollView>
  );
}

/** Lists the latest periods of `drug` in date order, and one more page of earlier ones per tap. */
function DosePeriodList({ insights, drug }: { insights: Insights; drug: Drug }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const changes = useMemo(() => listJournalChanges(insights), [insights]);
  const hiddenCount = Math.max(0, drug.periods.length - visibleCount);
  return (
    <>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show ${formatCount(Math.min(hiddenCount, PAGE_SIZE), 'earlier dose')}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {drug.periods.slice(hiddenCount).map(period => (
        <DosePeriodCard
          key={period.startDate + period.title}
          summary={summarizeDosePeriod(insights, period, changes)}
        />
      ))}
    </>
  );
}

const DrugPeriods = memo(function DrugPeriods({ insights }: { insights: Insights | null }): ReactNode {
  const [drugId, setDrugId] = useState<string>();
  const drugs = useMemo(() => (insights ? listDrugs(insights) : []), [insights]);
  const drug = drugs.find(({ id }) => id === drugId) ?? drugs[0];
  if (!insights || !drug) {
    return <EmptyState icon="pill" title="No steroid or medication on these dates." message="Choose a longer range." />;
  }
  return (
    <>
      <DrugControl label="Drug" options={toItemOptions(drugs)} value={drug.id} onChange={setDrugId} />
      <Text variant="secondary">
        The middle value (median) of the days you rated each symptom, zeros included, for each dose in date order. FSS
        and mMRC are medians too.
      </Text>
      <DosePeriodList key={drug.id} insights={insights} drug={drug} />
      <ChooseRowsButton insights={insights} />
    </>
  );
});

export function ByDoseScreen({ navigation, route }: RootScreenProps<'ByDose'>): ReactNode {
  const [rangeSelection, setRangeSelection] = useState(route.params.rangeSelection);
  const query = useGetInsightsQuery({ rangeSelection, today: useToday() });
  return (
    <Screen title="By dose" onBack={navigation.goBack}>
      <Column>
        <RangeControl selection={rangeSelection} range={query.data?.range} onChange={setRangeSelection} />
        <QueryResult query={query}>{insights => <DrugPeriods insights={insights} />}</QueryResult>
      </Column>
    </Screen>
  );
}
