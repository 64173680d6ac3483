/** A single-line field with its label above and its error below. */
import { type Ref, useEffect, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { getSelectionColorProps } from './selectionColors';
import { Text } from './Text';
import { useServices } from '../../hooks/appContext';
import { getMaxFontScale } from '../../theme/fontScale';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { TEXT_VARIANTS } from '../../theme/typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const palette = usePalette();
  const { accessibility } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? palette.primary : palette.divider;

  // iOS has no live regions.
  useEffect(() => {
    if (error) accessibility.announce(error);
  }, [accessibility, error]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labels}>
          <Text aria-hidden variant="captionStrong" color="onSurfaceVariant">
            {label}
          </Text>
          {hint && (
            <Text variant="caption" color="onSurfaceVariant">
              {hint}
            </Text>
          )}
        </View>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS.body.fontSize)}
        placeholderTextColor={palette.onSurfaceVariant}
        {...getSelectionColorProps(palette)}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color: palette.onSurface,
            backgroundColor: palette.surface,
            borderColor: error ? palette.error : restingBorder,
          },
          style,
        ]}
        {...props}
      />
      {error && (
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  input: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.medium,
    borderWidth: 1.5,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { paddingHorizontal: SPACING.xs },
});
