/** The text field, which gives way to a live transcript during dictation. */
import { useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { ENTRY_TYPES } from './entryTypes';
import { Text } from '../../components/ui/Text';
import { type DictationStore, selectIsRecognizing } from '../../stores/journal/dictationStore';
import type { EntryEditorStore } from '../../stores/journal/entryEditorStore';
import { getMaxFontScale } from '../../theme/fontScale';
import { usePalette } from '../../theme/PaletteContext';
import { TEXT_VARIANTS } from '../../theme/typography';

const MIN_LINE_COUNT = 3;

interface EntryTextProps {
  editor: EntryEditorStore;
  dictation: DictationStore;
}

export function EntryText({ editor, dictation }: EntryTextProps) {
  const palette = usePalette();
  const transcriptRef = useRef<ScrollView>(null);
  const { draft, changeDraft } = useStore(editor);
  const isRecognizing = useStore(dictation, selectIsRecognizing);
  const partialStartIndex = useStore(dictation, (state) => state.partialStartIndex);
  const { placeholder } = ENTRY_TYPES[draft.type];

  return (
    <View style={styles.area}>
      {isRecognizing ? (
        <ScrollView
          ref={transcriptRef}
          tabIndex={0}
          nestedScrollEnabled
          onContentSizeChange={() => transcriptRef.current?.scrollToEnd()}
          style={StyleSheet.absoluteFill}
        >
          <Text variant="prose">
            {draft.text.slice(0, partialStartIndex)}
            <Text variant="prose" color="onSurfaceVariant">
              {draft.text === '' ? placeholder : draft.text.slice(partialStartIndex)}
            </Text>
          </Text>
        </ScrollView>
      ) : (
        // No `maxLength`: the platform would cut pasted text without telling the user.
        <TextInput
          aria-label="Entry text"
          multiline
          value={draft.text}
          onChangeText={(text) => changeDraft({ text })}
          placeholder={placeholder}
          placeholderTextColor={palette.onSurfaceVariant}
          selectionColor={palette.primary}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS.prose.fontSize)}
          style={[styles.input, { color: palette.onSurface }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The field fills this area and scrolls by itself, which keeps the caret above the keyboard.
  area: { flexGrow: 1, minHeight: MIN_LINE_COUNT * TEXT_VARIANTS.prose.lineHeight },
  input: {
    ...StyleSheet.absoluteFill,
    ...TEXT_VARIANTS.prose,
    padding: 0,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
