import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { CheckboxMark } from '../../../component/form/CheckboxMark';
import { Touchable } from '../../../component/form/Touchable';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import type { DeletedRecord, DeletedRecords, RecordSelection, RestoreSide } from '../../../utils/backup/types';
import { toggleItem } from '../../../utils/collection/toggleItem';
import { formatCount, joinDetails } from '../../../utils/text/format';

const TEXTS_BY_SIDE: Record<RestoreSide, { title: string; hint: string; action: string }> = {
  phone: {
    title: 'Deleted on this phone',
    hint: 'The backup still has these. Tick any to bring back.',
    action: 'Bring back',
  },
  backup: {
    title: 'Deleted in the backup',
    hint: 'This phone still has these. Tick any to delete here too.',
    action: 'Delete',
  },
};

interface DeletedRecordsSectionProps extends DeletedRecords {
  /** The side that deleted the records. */
  side: RestoreSide;
  selection: RecordSelection;
  onChange(selection: RecordSelection): void;
}

export function DeletedRecordsSection({
  side,
  totalCount,
  records,
  selection: { isAllSelected, toggledIds },
  onChange,
}: DeletedRecordsSectionProps): ReactNode {
  const { formatMediumDate } = useDateFormatter();
  if (totalCount === 0) return null;
  const { title, hint, action } = TEXTS_BY_SIDE[side];
  const canClear = isAllSelected && toggledIds.length === 0;
  const buttonLabel = canClear ? 'Select none' : 'Select all';

  function renderRecord({ id, title: name, date, details }: DeletedRecord): ReactElement {
    const isChecked = isAllSelected !== toggledIds.includes(id);
    const subtitle = joinDetails([formatMediumDate(date), details]);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-label={`${action}, ${name}, ${subtitle}`}
        aria-checked={isChecked}
        onPress={() => onChange({ isAllSelected, toggledIds: toggleItem(toggledIds, id) })}
      >
        <ListRow title={name} subtitle={subtitle} leading={<CheckboxMark isChecked={isChecked} />} />
      </Touchable>
    );
  }

  return (
    <Section
      title={title}
      accessory={
        <Button
          variant="text"
          isCompact
          label={buttonLabel}
          accessibleName={`${buttonLabel}, ${title}`}
          onPress={() => onChange({ isAllSelected: !canClear, toggledIds: [] })}
        />
      }
    >
      <Text variant="secondary">{hint}</Text>
      <PagedListCard items={records} pluralNoun="deleted records" renderItem={renderRecord} />
      {records.some(({ kind }) => kind === 'medication' || kind === 'day-log') && (
        <Text variant="secondary">A medication includes its doses, and a day log its ratings.</Text>
      )}
      {totalCount > records.length && (
        <Text variant="secondary">{`Only the latest are listed. “Select all” covers all ${formatCount(totalCount, 'record')}.`}</Text>
      )}
    </Section>
  );
}
