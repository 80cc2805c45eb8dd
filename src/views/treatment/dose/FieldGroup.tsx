import type { PropsWithChildren, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { Column, SplitRow } from '../../../component/layout/Flex';
import { Text } from '../../../component/theme/Text';
import { CARD_RADIUS } from '../../../utils/tokens/metrics';

const Frame = styled(Column)`
  padding: 12px;
  gap: 14px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${CARD_RADIUS}px;
`;

/** The frame of one of several equal groups of fields, such as a phase of a plan. */
export function FieldGroup({
  title,
  onRemove,
  children,
}: PropsWithChildren<{ title: string; onRemove?(): void }>): ReactNode {
  return (
    <Frame role="group" aria-label={title}>
      <SplitRow>
        <Text variant="heading" color="primary">
          {title}
        </Text>
        {onRemove && (
          <Button variant="text" isCompact label="Remove" accessibleName={`Remove ${title}`} onPress={onRemove} />
        )}
      </SplitRow>
      {children}
    </Frame>
  );
}
