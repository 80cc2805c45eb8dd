import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { describeRow, formatSectionHeading } from '../../utils/history/describeRow';
import { isDeletable, type ListRow } from '../../utils/history/listRows';
import { shallowEqual } from '../../utils/libraries/reduxToolkit';
import { CARD_RADIUS, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../utils/tokens/metrics';
import { useDateFormatter, useToday } from '../platform/PlatformProvider';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { RecordRow } from './RecordRow';

interface HistoryCellProps {
  row: ListRow;
  /** Set only for the row that is being swiped. */
  swipeOffset: Animated.Value | undefined;
  onTouch(row: ListRow): void;
  onPress(row: ListRow): void;
  onDelete(row: ListRow): void;
}

/** Loading a page creates every row anew, around the same items. */
function arePropsEqual({ row, ...props }: HistoryCellProps, { row: nextRow, ...nextProps }: HistoryCellProps): boolean {
  return (
    shallowEqual(row.items, nextRow.items) &&
    shallowEqual({ ...row, items: null }, { ...nextRow, items: null }) &&
    shallowEqual(props, nextProps)
  );
}

/** A row of the History list as a segment of its section's card, below the section's heading if it is the first. */
export const HistoryCell = memo(function HistoryCell({
  row,
  swipeOffset,
  onTouch,
  onPress,
  onDelete,
}: HistoryCellProps): ReactNode {
  const { colors } = useTheme();
  const context = { dateFormatter: useDateFormatter(), today: useToday() };
  const heading = formatSectionHeading(row, context);
  const surfaceStyle = { backgroundColor: colors.surface };
  const content = (
    <RecordRow
      description={describeRow(row, context)}
      isExpanded={row.isExpanded}
      isNested={row.isNested}
      onPress={() => onPress(row)}
      onDelete={isDeletable(row) ? () => onDelete(row) : undefined}
    />
  );

  function reportTouch(): boolean {
    onTouch(row);
    return false;
  }

  return (
    <View style={[styles.cell, row.isFirstOfSection && styles.firstCell]}>
      {heading && <Text variant="heading">{heading}</Text>}
      <View
        style={[styles.segment, surfaceStyle, row.isFirstOfSection && styles.top, row.isLastOfSection && styles.bottom]}
        onStartShouldSetResponderCapture={reportTouch}
      >
        {!row.isFirstOfSection && !row.isNested && (
          <View style={[styles.divider, { backgroundColor: colors.divider }]} />
        )}
        {content}
        {swipeOffset && (
          // A copy slides above the row, because removing the touched view would cancel the gesture.
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.deletePanel, { backgroundColor: colors.errorContainer }]}
          >
            <Icon glyph="trash" color="error" />
            <Animated.View
              style={[StyleSheet.absoluteFill, surfaceStyle, { transform: [{ translateX: swipeOffset }] }]}
            >
              {content}
            </Animated.View>
          </View>
        )}
      </View>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  cell: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  firstCell: { paddingTop: 16 },
  segment: { overflow: 'hidden' },
  top: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  bottom: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  divider: { position: 'absolute', top: 0, left: 16, right: 16, height: 1 },
  deletePanel: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: 32, pointerEvents: 'none' },
});
