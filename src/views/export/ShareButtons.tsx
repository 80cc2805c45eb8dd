import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../component/form/Button';
import { WrappingRow } from '../../component/layout/Flex';

interface ShareButtonsProps {
  label: string;
  secondaryAction: { label: string; onPress(): void } | null;
  isDisabled?: boolean;
  onShare(): void;
}

const Slot = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

/** A footer's share button, beside one other. They stack if the text is large. */
export function ShareButtons({ label, secondaryAction, isDisabled, onShare }: ShareButtonsProps): ReactNode {
  return (
    <WrappingRow>
      {secondaryAction && (
        <Slot>
          <Button variant="secondary" isDisabled={isDisabled} {...secondaryAction} />
        </Slot>
      )}
      <Slot>
        <Button label={label} icon="share" isDisabled={isDisabled} onPress={onShare} />
      </Slot>
    </WrappingRow>
  );
}
