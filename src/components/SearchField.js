import { StyleSheet, TextInput, View } from 'react-native';
import { CloseIcon, ScanIcon, SearchIcon } from '../theme/icons.js';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

/**
 * `onSubmit` receives the text. The field keeps focus on Enter, so that a
 * Bluetooth scanner can send one code after another.
 */
export function SearchField({
  label = 'Search',
  placeholder = label,
  value,
  onChangeText,
  onSubmit,
  onScan,
  style,
  ...inputProps
}) {
  return (
    <View style={[styles.field, style]}>
      <Icon icon={SearchIcon} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
        submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScales.content}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CloseIcon}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
      {onScan && (
        <IconButton icon={ScanIcon} label="Scan a barcode" onPress={onScan} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
