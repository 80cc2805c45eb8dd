import type { FunctionComponent, RefAttributes } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../utils/tokens/metrics';

export type FlexProps = ViewProps & RefAttributes<View> & { gap?: number };

const COLUMN_STYLE = { gap: 8 };
const ROW_STYLE = { ...COLUMN_STYLE, flexDirection: 'row', alignItems: 'center' } as const;

export const flexStyles = StyleSheet.create({
  column: COLUMN_STYLE,
  row: ROW_STYLE,
  wrappingRow: { ...ROW_STYLE, flexWrap: 'wrap' },
  splitRow: { ...ROW_STYLE, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  fill: { flex: 1 },
  contentColumn: {
    ...COLUMN_STYLE,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
});

function createFlexView(baseStyle: ViewStyle): FunctionComponent<FlexProps> {
  return function FlexView({ gap, style, ...props }) {
    return <View {...props} style={[baseStyle, gap !== undefined && { gap }, style]} />;
  };
}

export const Column = createFlexView(flexStyles.column);

export const Row = createFlexView(flexStyles.row);

/** A row whose children continue on the next line. */
export const WrappingRow = createFlexView(flexStyles.wrappingRow);

/** A row with one child at each end. */
export const SplitRow = createFlexView(flexStyles.splitRow);

/** Takes the remaining space of its parent. */
export const Fill = createFlexView(flexStyles.fill);

/** Applies the screen margins, and centres the content on a tablet. */
export const ContentColumn = createFlexView(flexStyles.contentColumn);
