import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { Fill } from '../layout/Flex';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';

export interface PhotoImageProps {
  /** Undefined while it is being resolved, and null if the file is missing. */
  uri: string | null | undefined;
  /** Omit it inside a control that has its own name. */
  label?: string;
  resizeMode: 'cover' | 'contain';
}

const Frame = styled(Fill)`
  align-items: center;
  justify-content: center;
`;

/** A photo that fills its parent. */
export function PhotoImage({ uri, label, resizeMode }: PhotoImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) {
    return (
      <Frame>
        <Icon glyph="image-off" />
        <Text variant="tab" color="textSecondary" align="center">
          Photo missing
        </Text>
      </Frame>
    );
  }
  return (
    <Frame>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          accessibilityIgnoresInvertColors
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
    </Frame>
  );
}
