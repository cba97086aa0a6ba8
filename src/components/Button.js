import { useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  colors,
  maxFontScales,
  sizes,
  spacing,
  tones,
} from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const VARIANTS = {
  primary: {
    text: colors.textOnDark,
    fill: colors.navy,
    pressedFill: colors.navyDark,
    hasGloss: true,
  },
  outlined: {
    text: colors.navy,
    fill: colors.surface,
    pressedFill: colors.pressed,
    border: colors.navy,
  },
  destructive: {
    text: colors.textOnDark,
    fill: colors.danger,
    pressedFill: colors.dangerDark,
  },
  destructiveOutlined: {
    text: colors.danger,
    fill: colors.surface,
    pressedFill: tones.danger.background,
    border: colors.danger,
  },
  plain: { text: colors.navy, pressedFill: colors.pressed },
};
const DISABLED_VARIANT = { text: colors.textMuted, fill: colors.surfaceMuted };

function Gloss() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.gloss}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.navyLight} />
            <Stop offset="0.55" stopColor={colors.navy} />
            <Stop offset="1" stopColor={colors.navyDark} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A pill. `variant` is a key of VARIANTS. A `busy` button ignores presses. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  disabled = false,
  busy = false,
  maxFontScale = maxFontScales.content,
  accessibilityLabel,
  style,
}) {
  if (!label) {
    throw new Error('Button requires a non-empty `label`.');
  }
  const palette = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <GuardedPressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.pill,
        { backgroundColor: pressed ? palette.pressedFill : palette.fill },
        palette.border && [styles.outline, { borderColor: palette.border }],
        compact && styles.compact,
        style,
      ]}
    >
      {({ pressed }) => (
        <>
          {palette.hasGloss && !pressed && <Gloss />}
          <View style={styles.content}>
            {busy && <ActivityIndicator aria-hidden color={palette.text} />}
            {icon && !busy && <Icon icon={icon} color={palette.text} />}
            <Text
              variant={compact ? 'label' : 'bodyStrong'}
              color={palette.text}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        </>
      )}
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: sizes.button / 2,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget },
  outline: { borderWidth: sizes.border },
  gloss: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
