import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { RowDescription } from '../../utils/history/describeHistoryItem';
import { bindNumbers } from '../../utils/text/bindNumbers';
import { createExcerpt } from '../../utils/text/textMatches';
import type { IconName } from '../../utils/tokens/icons';
import { Touchable } from '../form/Touchable';
import { IconBadge, SeverityBadge } from '../layout/Badge';
import { rowStyles } from '../layout/ListRow';
import { Text } from '../theme/Text';
import { HighlightedText, SearchTermsContext } from './HighlightedText';

const NOTE_PREVIEW_LENGTH = 160;

const ICONS: Record<RowDescription['icon'], IconName> = {
  'day-log': 'list-checks',
  entry: 'notebook-pen',
  'symptom-free-day': 'sun',
  fss: 'battery-low',
  'fatigue-rating': 'watch',
  dose: 'pill',
  course: 'calendar-range',
  medication: 'pill-bottle',
  intake: 'tablets',
  visit: 'stethoscope',
  'test-result': 'flask-conical',
  event: 'flag',
  upcoming: 'calendar-clock',
  edit: 'pencil',
};

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface RecordRowProps {
  description: RowDescription;
  /** Undefined if the row does not expand. */
  isExpanded?: boolean;
  isNested?: boolean;
  onPress(): void;
  /** Gives screen readers an action in place of the swipe. */
  onDelete?(): void;
}

/** A list holds many of these, so it uses as few views as it can, with static styles. */
export function RecordRow({ description, isExpanded, isNested, onPress, onDelete }: RecordRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const searchTerms = useContext(SearchTermsContext);
  const { icon, severity, title, details, note = '', timeText, prompt } = description;
  const isSearch = searchTerms.length > 0;
  const excerpt = (isSearch && createExcerpt(note, searchTerms)) || null;
  const noteText = (excerpt ?? note.slice(0, NOTE_PREVIEW_LENGTH)).replace(/\s+/g, ' ');
  const renderText = (text: string): ReactNode => (isSearch ? <HighlightedText text={text} /> : text);
  const hasSeverity = severity !== undefined;
  const time = timeText ? <Text variant="secondary">{timeText}</Text> : null;

  return (
    <Touchable
      aria-label={[
        title,
        hasSeverity && `${icon === 'entry' ? 'severity' : 'highest severity'} ${severity}`,
        timeText,
        details,
        noteText,
        prompt,
      ]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={isExpanded}
      accessibilityActions={onDelete && DELETE_ACTIONS}
      style={[rowStyles.frame, isNested && styles.nestedRow]}
      onAccessibilityAction={onDelete}
      onPress={onPress}
    >
      {hasSeverity ? <SeverityBadge severity={severity} /> : !isLargeText && <IconBadge glyph={ICONS[icon]} />}
      <View style={rowStyles.lines}>
        <Text variant="label">{renderText(title)}</Text>
        {details ? <Text variant="secondary">{renderText(bindNumbers(details))}</Text> : null}
        {noteText ? (
          // An excerpt is short, and a line limit could cut off its match.
          <Text variant="secondary" color="text" numberOfLines={excerpt ? undefined : 2}>
            {renderText(noteText)}
          </Text>
        ) : null}
        {prompt ? (
          <Text variant="secondary" weight="bold" color="primary">
            {prompt}
          </Text>
        ) : null}
        {isLargeText && time}
      </View>
      {!isLargeText && time}
      {isExpanded !== undefined && (
        <View style={[styles.chevron, isExpanded && styles.upwardChevron, { borderColor: colors.textSecondary }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nestedRow: { paddingLeft: 32, paddingVertical: 8 },
  chevron: {
    width: 10,
    height: 10,
    marginHorizontal: 4,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    transform: [{ translateY: -3 }, { rotate: '45deg' }],
  },
  upwardChevron: { transform: [{ translateY: 3 }, { rotate: '225deg' }] },
});
