import type { ReactNode } from 'react';

import { Card } from '../../../component/layout/Card';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import type { RestorePreview } from '../../../utils/backup/types';
import { formatRecordCount } from '../../../utils/record/recordKinds';
import { formatCount } from '../../../utils/text/format';

export function FileContentSection({ range, recordCounts, photoCount }: RestorePreview): ReactNode {
  const { formatRange } = useDateFormatter();
  const countTexts = recordCounts.map(({ kind, count }) => formatRecordCount(kind, count));
  if (photoCount > 0) countTexts.push(formatCount(photoCount, 'photo'));
  return (
    <Section title="In this file">
      <Card gap={4}>
        {range && <Text variant="label">{formatRange(range)}</Text>}
        <Text variant="control">{countTexts.join('\n') || 'No records'}</Text>
      </Card>
    </Section>
  );
}
