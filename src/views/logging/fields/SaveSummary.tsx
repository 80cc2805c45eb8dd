import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Text } from '../../../component/theme/Text';
import { bindNumbers } from '../../../utils/text/bindNumbers';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

const MAX_HEIGHT_FRACTION = 0.2;

/** Lists prefilled values beside Save. It is capped, and absent while typing, so that it never displaces the fields. */
export function SaveSummary({ summary }: { summary: string }): ReactNode {
  const { height } = useWindowDimensions();
  if (useIsKeyboardVisible() || !summary) return null;
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}>
      <Text variant="secondary" weight="semibold" color="text" align="center">
        {bindNumbers(summary)}
      </Text>
    </ScrollView>
  );
}
