import type { ReactNode } from 'react';

import { SwitchRow } from '../../../component/form/SwitchRow';
import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import type { DeletedRecord } from '../../../utils/backup/types';
import { RECORD_KIND_NAMES } from '../../../utils/record/recordKinds';
import { capitalizeFirstLetter, formatCount, joinDetails } from '../../../utils/text/format';

interface DeletedRecordsSectionProps {
  totalCount: number;
  records: readonly DeletedRecord[];
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

function DeletedRecordRow({ record: { kind, name, date } }: { record: DeletedRecord }): ReactNode {
  const { formatMediumDate } = useDateFormatter();
  const [kindName] = RECORD_KIND_NAMES[kind];
  return (
    <ListRow
      title={capitalizeFirstLetter(name ?? kindName)}
      subtitle={joinDetails([formatMediumDate(date), name && kindName])}
    />
  );
}

export function DeletedRecordsSection({
  totalCount,
  records,
  isSelected,
  onChange,
}: DeletedRecordsSectionProps): ReactNode {
  return (
    <Section title="Deleted on this phone">
      <ListCard>
        <SwitchRow
          label={`Bring back ${formatCount(totalCount, 'deleted record')}`}
          description="Leave this off to keep your deletions."
          isOn={isSelected}
          onChange={onChange}
        />
      </ListCard>
      <PagedListCard
        items={records}
        pluralNoun="deleted records"
        renderItem={record => <DeletedRecordRow key={record.id} record={record} />}
      />
      {totalCount > records.length && (
        <Text variant="secondary">{`Only the latest ${formatCount(records.length, 'record')} are listed.`}</Text>
      )}
    </Section>
  );
}
