import { type ReactNode, useState } from 'react';

import { Button } from '../../component/form/Button';
import { CheckboxChips } from '../../component/form/ChipGroup';
import { listSymptomGroupKeys, type RowGroup, selectSymptomGroups } from '../../utils/import/diary/surveyTable';
import type { ImportMapping } from '../../utils/import/mapping/types';

const PAGE_SIZE = 60;

interface RowGroupChipsProps {
  label: string;
  rowGroups: RowGroup[];
  /** Whether the chosen groups are still only Firn's suggestion. */
  isOpen: boolean;
  mapping: ImportMapping;
  onChange(mapping: ImportMapping): void;
}

export function RowGroupChips({ label, rowGroups, isOpen, mapping, onChange }: RowGroupChipsProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const selectedKeys = listSymptomGroupKeys(rowGroups, mapping);
  const selectKeys = (keys: string[]): void => onChange(selectSymptomGroups(mapping, rowGroups, keys));
  return (
    <>
      <CheckboxChips
        label={label}
        options={rowGroups.slice(0, visibleCount).map(group => ({ value: group.key, label: group.label }))}
        values={selectedKeys}
        onChange={selectKeys}
      />
      {rowGroups.length > visibleCount && (
        <Button variant="text" label="Show more names" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {isOpen && <Button variant="secondary" label="These are the symptoms" onPress={() => selectKeys(selectedKeys)} />}
    </>
  );
}
