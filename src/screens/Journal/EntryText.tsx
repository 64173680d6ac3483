/** The text field, which gives way to a live transcript during dictation. */
import { useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ENTRY_TYPES } from './entryTypes';
import { getSelectionColorProps } from '../../components/ui/selectionColors';
import { Text } from '../../components/ui/Text';
import { type DictationStore, selectIsRecognizing } from '../../stores/journal/dictationStore';
import type { EntryEditorStore } from '../../stores/journal/entryEditorStore';
import { getMaxFontScale } from '../../theme/fontScale';
import { usePalette } from '../../theme/PaletteContext';
import { TEXT_VARIANTS } from '../../theme/typography';

const MAX_FONT_SCALE = getMaxFontScale(TEXT_VARIANTS.prose.fontSize);

interface EntryTextProps {
  editor: EntryEditorStore;
  dictation: DictationStore;
  minLineCount: number;
}

export function EntryText({ editor, dictation, minLineCount }: EntryTextProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const transcriptRef = useRef<ScrollView>(null);
  const { draft, changeDraft } = useStore(editor);
  const isRecognizing = useStore(dictation, selectIsRecognizing);
  const partialStartIndex = useStore(dictation, (state) => state.partialStartIndex);
  const { placeholder } = ENTRY_TYPES[draft.type];
  const lineHeight = TEXT_VARIANTS.prose.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.area, { minHeight: minLineCount * lineHeight }]}>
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
          {...getSelectionColorProps(palette)}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { color: palette.onSurface }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The field fills this area and scrolls by itself, which keeps the caret above the keyboard.
  area: { flexGrow: 1 },
  input: {
    ...StyleSheet.absoluteFill,
    ...TEXT_VARIANTS.prose,
    padding: 0,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
