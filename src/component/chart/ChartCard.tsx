import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';

import type { HealthEvent } from '../../utils/care/event/types';
import { hasValues } from '../../utils/insights/chartValues';
import type { ChartDefinition } from '../../utils/insights/types';
import { Button } from '../form/Button';
import { Card } from '../layout/Card';
import { DayStepper } from './DayStepper';
import { Timeline } from './Timeline';
import { ValuesDialog } from './ValuesDialog';

const NO_EVENTS: HealthEvent[] = [];

interface ChartCardProps {
  /** They must have one range. A chart is redrawn only when its definition is a new object. */
  charts: readonly ChartDefinition[];
  /** Drawn as numbered bands across all of `charts`. */
  events?: readonly HealthEvent[];
  /** Distinguishes this card's "Show values" for screen readers, on a screen with several cards. */
  name?: string;
}

const Footer = styled.View`
  margin: -12px 0;
`;

function ValuesButton({ charts, name }: ChartCardProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Footer>
      <Button
        variant="text"
        isCompact
        label="Show values"
        accessibleName={name && `Show values: ${name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ValuesDialog charts={charts} onClose={() => setIsOpen(false)} />}
    </Footer>
  );
}

/** A timeline with its day stepper and value tables. It must be inside a `DayCursorProvider`. `children` follow the rows. */
export function ChartCard({
  charts,
  events = NO_EVENTS,
  name,
  children,
}: PropsWithChildren<ChartCardProps>): ReactNode {
  const range = charts[0]?.range;
  if (!range) return null;
  return (
    <Card>
      <DayStepper charts={charts} />
      <Timeline range={range} charts={charts} events={events} />
      {children}
      {charts.some(hasValues) && <ValuesButton charts={charts} name={name} />}
    </Card>
  );
}
