import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { ListRow } from '../layout/ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 52px;
  height: 32px;
  padding: 3px;
  border-radius: 16px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.outline)};
`;

const Thumb = styled.View`
  width: 26px;
  height: 26px;
  border-radius: 13px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A row for a `ListCard`. The whole row is the switch, because the system switch is smaller than 48 dp. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={label}
        subtitle={description}
        trailing={
          <Track $isOn={isOn}>
            <Thumb />
          </Track>
        }
      />
    </Touchable>
  );
}
