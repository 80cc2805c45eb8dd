import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';

import { TextField } from '../../../component/form/TextField';
import { useDraftField } from './EntryFormProvider';
import { OptionalLabel } from './OptionalChoiceField';

/** A longer note scrolls inside the field, so that the caret stays above the keyboard. */
const VISIBLE_LINE_COUNT = 4;

export function NotesField({ scrollRef }: { scrollRef: RefObject<ScrollView | null> }): ReactNode {
  const [notes, setNotes] = useDraftField('notes');
  const [isFocused, setIsFocused] = useState(false);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    // The keyboard shrinks the scroll view, which can leave the field behind the footer.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      viewRef.current?.measure((_left, top) => scrollRef.current?.scrollTo({ y: top, animated: false })),
    );
    return () => subscription.remove();
  }, [isFocused, scrollRef]);

  return (
    <View ref={viewRef} collapsable={false}>
      <TextField
        label="Notes"
        accessory={<OptionalLabel />}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        value={notes}
        onChange={setNotes}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
