import type { ReactNode } from 'react';

import { Card, ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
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
        <Card key={id} gap={4}>
          <Text variant="label">{title}</Text>
          <Text variant="secondary" weight="semibold">
            Now
          </Text>
          <Text variant="secondary">{before.join('\n')}</Text>
          <Text variant="secondary" weight="semibold" color="primary" style={{ marginTop: 6 }}>
            After restoring
          </Text>
          <Text variant="control">{after.join('\n')}</Text>
        </Card>
      ))}
    </Section>
  );
}

/** Takes the place of `TreatmentChangesSection` on a phone without records. */
export function RestoredTreatmentSection({ changes }: { changes: readonly TreatmentChange[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <Section title="Your treatment in this file">
      <ListCard>
        {changes.map(({ id, title, summaryLines }) => (
          <ListRow key={id} title={title} subtitle={summaryLines.join('\n')} />
        ))}
      </ListCard>
      <Text variant="secondary">If anything has changed since, restore first, then update it in Meds & courses.</Text>
    </Section>
  );
}
