import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { Tag } from '../../../component/layout/Badge';
import { Row } from '../../../component/layout/Flex';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { countDays, isInRange } from '../../../utils/date/dateRange';
import { formatCount, joinDetails } from '../../../utils/text/format';
import { formatConversion, formatDoseMg, formatRegimen } from '../../../utils/treatment/dose/formatDose';
import type { TaperStep } from '../../../utils/treatment/dose/types';

interface StepListProps {
  steps: readonly TaperStep[];
  onSelectStep?(index: number): void;
  /** Adds a button that swaps the amounts of each alternate-day step. */
  onSwapStep?(index: number): void;
}

export function StepList({ steps, onSelectStep, onSwapStep }: StepListProps): ReactNode {
  const { formatRange } = useDateFormatter();
  const today = useToday();
  return (
    <Section title={formatCount(steps.length, 'step')}>
      <PagedListCard
        items={steps}
        pluralNoun="steps"
        renderItem={(step, index) => (
          <ListRow
            key={step.startDate}
            title={formatRegimen(step)}
            subtitle={joinDetails([formatRange(step), formatCount(countDays(step), 'day'), formatConversion(step)])}
            trailing={
              isInRange(today, step) ? (
                <Row>
                  <Tag label="Now" />
                </Row>
              ) : null
            }
            onPress={onSelectStep && (() => onSelectStep(index))}
          >
            {step.alternateDoseMg !== null && (
              <Text variant="secondary">{`Starts with ${formatDoseMg(step.doseMg)} mg`}</Text>
            )}
            {onSwapStep && step.alternateDoseMg !== null && (
              <Row>
                <Button
                  variant="text"
                  isCompact
                  icon="arrow-left-right"
                  label={`Swap: start with ${formatDoseMg(step.alternateDoseMg)} mg`}
                  accessibleName={`Swap: start with ${formatDoseMg(step.alternateDoseMg)} mg, ${formatRange(step)}`}
                  onPress={() => onSwapStep(index)}
                />
              </Row>
            )}
          </ListRow>
        )}
      />
    </Section>
  );
}
