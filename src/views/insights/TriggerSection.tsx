import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Column, SplitRow } from '../../component/layout/Flex';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import type { TriggerCount } from '../../utils/insights/types';
import { formatCount } from '../../utils/text/format';

const TriggerRow = styled(Column)`
  padding: 12px 16px;
  gap: 6px;
`;

const Bar = styled.View`
  min-width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

/** `triggerCounts` is sorted by descending count. */
export function TriggerSection({ triggerCounts }: { triggerCounts: TriggerCount[] }): ReactNode {
  const maxCount = triggerCounts[0]?.entryCount;
  if (maxCount === undefined) return null;
  return (
    <Section title="Triggers">
      <PagedListCard
        items={triggerCounts}
        pluralNoun="triggers"
        renderItem={({ id, name, entryCount }) => (
          <TriggerRow key={id} accessible>
            <SplitRow>
              <Text variant="control">{name}</Text>
              <Text variant="secondary">{formatCount(entryCount, 'entry', 'entries')}</Text>
            </SplitRow>
            <Bar style={{ width: `${(entryCount / maxCount) * 100}%` }} />
          </TriggerRow>
        )}
      />
    </Section>
  );
}
