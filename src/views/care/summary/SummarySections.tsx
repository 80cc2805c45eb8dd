import { memo, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Notice } from '../../../component/feedback/Notice';
import { Card } from '../../../component/layout/Card';
import { Column } from '../../../component/layout/Flex';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text, type TextVariant } from '../../../component/theme/Text';
import { describeSummary, SUMMARY_DISCLAIMER } from '../../../utils/care/summary/describeSummary';
import type { MedicalSummary, SummaryRow } from '../../../utils/care/summary/types';
import { joinDetails } from '../../../utils/text/format';

const OutlinedCard = styled(Card)`
  border: 2px solid ${({ theme }) => theme.colors.text};
`;

function renderRows(rows: readonly SummaryRow[], variant: TextVariant): ReactNode {
  return rows.map(({ lead, text, cells }, index) => (
    <Text key={index} variant={variant}>
      {lead && (
        <Text variant={variant} weight="bold">
          {`${lead} `}
        </Text>
      )}
      {text}
      {cells && <Text variant="secondary">{`\n${joinDetails(cells)}`}</Text>}
    </Text>
  ));
}

export const SummarySections = memo(function SummarySections({ summary }: { summary: MedicalSummary }): ReactNode {
  const { identityRows, editedText, sections } = describeSummary(summary, useDateFormatter());
  return (
    <>
      <Column $gap={2}>
        {renderRows(identityRows, 'control')}
        {editedText && <Text variant="secondary">{editedText}</Text>}
      </Column>
      {!editedText && (
        <Notice message="One page for a new doctor or an emergency department. Add your diagnosis, allergies and contacts with Edit profile. The rest comes from your journal." />
      )}
      {sections.map(({ title, parts }) => {
        const rows = parts.flatMap(part => part.listRows(part.itemCount));
        return title ? (
          <Section key={title} title={title}>
            <Card $gap={10}>{renderRows(rows, 'control')}</Card>
          </Section>
        ) : (
          <OutlinedCard key="box">{renderRows(rows, 'body')}</OutlinedCard>
        );
      })}
      <Text variant="secondary">{SUMMARY_DISCLAIMER}</Text>
    </>
  );
});
