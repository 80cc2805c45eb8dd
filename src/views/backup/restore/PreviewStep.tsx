import FileCheck from 'lucide-react-native/icons/file-check';
import { type ReactNode, useState } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Card, ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, usePlatform } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { describePlannedChanges } from '../../../utils/backup/describeRestore';
import type { RestoreOptions, RestorePreview } from '../../../utils/backup/types';
import { getLocalDate } from '../../../utils/date/recordTime';
import { formatRecordCount } from '../../../utils/record/recordKinds';
import { formatCount } from '../../../utils/text/format';
import { DeletedRecordsSection } from './DeletedRecordsSection';
import { RestoreStep, type RestoreStepProps } from './RestoreStep';

interface PreviewStepProps extends RestoreStepProps {
  fileName: string;
  preview: RestorePreview;
  onRestore(options: RestoreOptions): void;
}

export function PreviewStep({ fileName, preview, failureMessage, onBack, onRestore }: PreviewStepProps): ReactNode {
  const { createdAt, range, recordCounts, photoCount, changeCounts, deletedRecords } = preview;
  const { clock } = usePlatform();
  const { formatFullDate, formatRange } = useDateFormatter();
  const [shouldRestoreDeleted, setShouldRestoreDeleted] = useState(false);
  return (
    // A new key scrolls back to the top, where a failure is shown.
    <RestoreStep
      key={failureMessage}
      actionLabel="Restore"
      onAction={() => onRestore({ shouldRestoreDeleted })}
      onBack={onBack}
    >
      <ListCard>
        <ListRow
          icon={FileCheck}
          title={`Made on ${formatFullDate(getLocalDate(createdAt, clock))}`}
          subtitle={fileName}
        />
      </ListCard>
      <Notice isError={Boolean(failureMessage)} message={failureMessage ?? describePlannedChanges(changeCounts)} />
      <Section title="In this file">
        <Card $gap={6}>
          {range && <Text variant="label">{formatRange(range)}</Text>}
          {recordCounts.length === 0 && <Text>No records</Text>}
          {recordCounts.map(({ kind, count }) => (
            <Text key={kind}>{formatRecordCount(kind, count)}</Text>
          ))}
          {photoCount > 0 && <Text>{formatCount(photoCount, 'photo')}</Text>}
        </Card>
      </Section>
      {changeCounts.deleted > 0 && (
        <DeletedRecordsSection
          totalCount={changeCounts.deleted}
          records={deletedRecords}
          isSelected={shouldRestoreDeleted}
          onChange={setShouldRestoreDeleted}
        />
      )}
    </RestoreStep>
  );
}
