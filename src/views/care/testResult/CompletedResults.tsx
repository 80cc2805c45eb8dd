import type { ReactNode } from 'react';

import { IconButton } from '../../../component/form/Button';
import { ListCard } from '../../../component/layout/Card';
import { Fill, Row } from '../../../component/layout/Flex';
import { ListRow } from '../../../component/layout/ListRow';
import { Section } from '../../../component/layout/Section';
import { formatTestValue } from '../../../utils/care/testResult/measureUnits';
import type { ResultDraft } from '../../../utils/care/testResult/resultDraft';
import { type ResultFormValues, validateResultDraft } from '../../../utils/care/testResult/validateTestResult';

interface CompletedResultsProps {
  values: ResultFormValues;
  onEdit(draft: ResultDraft): void;
  onRemove(draft: ResultDraft): void;
}

export function CompletedResults({ values, onEdit, onRemove }: CompletedResultsProps): ReactNode {
  if (values.completedDrafts.length === 0) return null;
  return (
    <Section title="Added so far">
      <ListCard>
        {values.completedDrafts.map(draft => {
          const validation = validateResultDraft(draft, values.localDate);
          if (!validation.isValid) return null;
          const { name } = validation.value.measure;
          const valueText = formatTestValue(validation.value.result);
          return (
            <Row key={draft.id} gap={0}>
              <Fill>
                <ListRow title={name} subtitle={valueText} trailing={false} onPress={() => onEdit(draft)} />
              </Fill>
              <IconButton label={`Remove ${name}, ${valueText}`} icon="x" onPress={() => onRemove(draft)} />
            </Row>
          );
        })}
      </ListCard>
    </Section>
  );
}
