import type { ReactNode } from 'react';

import { Card } from '../../../component/layout/Card';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import type { TreatmentChange } from '../../../utils/backup/types';

export function TreatmentChangesSection({ changes }: { changes: readonly TreatmentChange[] }): ReactNode {
  return (
    <Section title="Due or planned from today">
      {changes.length === 0 && (
        <Card>
          <Text>Nothing changes.</Text>
        </Card>
      )}
      {changes.map(({ id, title, before, after }) => (
        <Card key={id} $gap={4}>
          <Text variant="label">{title}</Text>
          <Text variant="secondary" weight="semibold">
            Now
          </Text>
          <Text variant="secondary">{before.join('\n')}</Text>
          <Text variant="secondary" weight="semibold" color="primary">
            After restoring
          </Text>
          <Text variant="control">{after.join('\n')}</Text>
        </Card>
      ))}
    </Section>
  );
}
