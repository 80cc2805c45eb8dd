import type { ReactNode } from 'react';

import type { ImportFile, ImportSheet } from '../../api/import/readImportFile';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Screen } from '../../component/layout/Screen';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import { formatCount, joinDetails } from '../../utils/text/format';

const LISTED_HEADER_COUNT = 5;

interface SheetListProps {
  file: ImportFile;
  importedSheetNames: readonly string[];
  onSelect(sheet: ImportSheet): void;
  onCancel(): void;
}

export function SheetList({ file, importedSheetNames, onSelect, onCancel }: SheetListProps): ReactNode {
  function describeSheet({ name, table: { rowCount, headers } }: ImportSheet): string {
    const headerList = headers.slice(0, LISTED_HEADER_COUNT).filter(Boolean).join(', ');
    return joinDetails([
      importedSheetNames.includes(name) && 'Imported',
      formatCount(rowCount, 'row'),
      headers.length > LISTED_HEADER_COUNT ? `${headerList}…` : headerList,
    ]);
  }
  return (
    <Screen title="Choose a sheet" onCancel={onCancel}>
      <Section title={file.name}>
        <Text variant="secondary">Firn imports one sheet at a time. You can come back for the others.</Text>
        <PagedListCard
          items={file.sheets}
          pluralNoun="sheets"
          renderItem={sheet => (
            <ListRow
              key={sheet.name}
              title={sheet.name}
              subtitle={describeSheet(sheet)}
              onPress={() => onSelect(sheet)}
            />
          )}
        />
      </Section>
      {file.refusedSheets.length > 0 && (
        <Section title="Cannot be imported">
          <PagedListCard
            items={file.refusedSheets}
            pluralNoun="other sheets"
            renderItem={({ name, reason }) => <ListRow key={name} title={name} subtitle={reason} />}
          />
        </Section>
      )}
    </Screen>
  );
}
