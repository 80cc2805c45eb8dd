import { memo, type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Column } from '../../../component/layout/Flex';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text, type TextVariant } from '../../../component/theme/Text';
import { describeSummary, SUMMARY_DISCLAIMER } from '../../../utils/care/summary/describeSummary';
import type { MedicalSummary, SummaryRow } from '../../../utils/care/summary/types';
import { joinDetails } from '../../../utils/text/format';

const COLLAPSED_ROW_COUNT = 30;

const OutlinedCard = styled(Card)`
  border: 2px solid ${({ theme }) => theme.colors.text};
`;

function renderRows(rows: readonly SummaryRow[], variant: TextVariant): ReactNode {
  return rows.map(({ boldPrefix, text, cells }, index) => (
    <Text key={index} variant={variant}>
      {boldPrefix && (
        <Text variant={variant} weight="bold">
          {`${boldPrefix} `}
        </Text>
      )}
      {text}
      {cells && <Text variant="secondary">{`\n${joinDetails(cells)}`}</Text>}
    </Text>
  ));
}

function RowSection({ title, rows }: { title: string; rows: readonly SummaryRow[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title}>
      <Card gap={10}>{renderRows(visibleRows, 'control')}</Card>
      {visibleRows.length < rows.length && (
        <Button
          variant="text"
          label={`Show all ${rows.length}`}
          accessibleName={`Show all ${rows.length}, ${title}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

export const SummarySections = memo(function SummarySections({ summary }: { summary: MedicalSummary }): ReactNode {
  const { identityRows, editedText, sections } = describeSummary(summary, useDateFormatter());
  return (
    <>
      <Column gap={2}>
        {renderRows(identityRows, 'control')}
        {editedText && <Text variant="secondary">{editedText}</Text>}
      </Column>
      {!editedText && (
        <Notice message="One page for a new doctor or an emergency department. Add your diagnosis, allergies and contacts with Edit profile. The rest comes from your journal." />
      )}
      {sections.map(({ title, parts }) => {
        const rows = parts.flatMap(part => part.listRows(part.itemCount));
        return title ? (
          <RowSection key={title} title={title} rows={rows} />
        ) : (
          <OutlinedCard key="box">{renderRows(rows, 'body')}</OutlinedCard>
        );
      })}
      <Text variant="secondary">{SUMMARY_DISCLAIMER}</Text>
    </>
  );
});
