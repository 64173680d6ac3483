/** Optional fields for what the user notices. The step waits while one has focus. */
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { TextField } from '../../../components/ui/TextField';
import { SPACING } from '../../../theme/metrics';
import { useSessionActions } from '../sessionHooks';

/** Fifteen items of this length fit in one journal entry. */
const MAX_ITEM_LENGTH = 300;

/** Typed items by step index. They are stored only through "Save to journal". */
export type NamedItems = Record<number, string[]>;

interface ItemFieldsProps {
  itemCount: number;
  title: string;
  items: string[];
  onChange(items: string[]): void;
  /** Reports the focused field's offset within the parent, or null. */
  onFocusChange(fieldY: number | null): void;
}

export function ItemFields({ itemCount, title, items, onChange, onFocusChange }: ItemFieldsProps) {
  const { holdStep } = useSessionActions();
  const inputs = useRef<(TextInput | null)[]>([]);
  const layout = useRef({ y: 0, height: 0 });
  const values = Array.from({ length: itemCount }, (_, index) => items[index] ?? '');

  // A field that unmounts with its step reports no blur.
  const clearFocus = useEffectEvent(() => onFocusChange(null));
  useEffect(() => () => clearFocus(), []);

  function changeItem(changedIndex: number, text: string): void {
    holdStep(true);
    onChange(values.map((value, index) => (index === changedIndex ? text : value)));
  }

  return (
    <View
      style={styles.fields}
      onLayout={({ nativeEvent }) => (layout.current = nativeEvent.layout)}
    >
      {values.map((value, index) => {
        const isLast = index === itemCount - 1;
        return (
          <TextField
            key={index}
            ref={(input) => void (inputs.current[index] = input)}
            label={`${index + 1} of ${itemCount} ${title}`}
            isLabelHidden
            placeholder="Name it, if you like"
            value={value}
            maxLength={MAX_ITEM_LENGTH}
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            onChangeText={(text) => changeItem(index, text)}
            onFocus={() => {
              holdStep(true);
              onFocusChange(layout.current.y + (layout.current.height * index) / itemCount);
            }}
            onBlur={() => {
              holdStep(false);
              onFocusChange(null);
            }}
            style={styles.input}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  input: { minHeight: 48 },
});
