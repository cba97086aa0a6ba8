import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, maxFontScales, sizes, typography } from '../theme/tokens.js';
import { Field, fieldBoxStyles } from './Field.js';

/** Other props, including `ref`, go to the TextInput. */
export function TextField({
  label,
  hint,
  error,
  multiline = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        multiline={multiline}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={maxFontScales.content}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          fieldBoxStyles.box,
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          error && fieldBoxStyles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize, color: colors.text },
  multiline: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.navy,
    outlineColor: colors.navy,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
  },
});
