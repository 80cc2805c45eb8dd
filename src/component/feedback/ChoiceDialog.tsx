import type { ReactNode } from 'react';

import { Button } from '../form/Button';
import { Column } from '../layout/Flex';
import { Text } from '../theme/Text';
import { Dialog } from './Dialog';

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  /** The first choice is the main one. */
  choices: readonly { value: Value; label: string; isDestructive?: boolean }[];
  /** Emphasises no choice, for a question of fact whose answer the app must not suggest. */
  isNeutral?: boolean;
  cancelLabel?: string;
}

/** `onChoose` receives null on cancellation. */
export function ChoiceDialog<Value>({
  title,
  message,
  choices,
  isNeutral = false,
  cancelLabel = 'Cancel',
  onChoose,
}: ChoiceRequest<Value> & { onChoose(value: Value | null): void }): ReactNode {
  const cancelChoice = (): void => onChoose(null);
  return (
    <Dialog title={title} dismissal="backdrop" onClose={cancelChoice}>
      {message ? <Text>{message}</Text> : null}
      <Column>
        {choices.map(({ value, label, isDestructive }, index) => {
          const safeVariant = index === 0 && !isNeutral ? 'primary' : 'secondary';
          return (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? 'destructive' : safeVariant}
              onPress={() => onChoose(value)}
            />
          );
        })}
        <Button variant="text" label={cancelLabel} onPress={cancelChoice} />
      </Column>
    </Dialog>
  );
}
