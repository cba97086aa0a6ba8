import { Text as NativeText } from 'react-native';
import { colors, maxFontScales, tones, typography } from '../theme/tokens.js';

/** `variant` is a key of `typography`; `tone` is a key of `tones`. */
export function Text({
  variant = 'body',
  tone,
  muted = false,
  color,
  style,
  ...textProps
}) {
  const defaultColor = muted ? colors.textMuted : colors.text;
  const textColor = color ?? tones[tone]?.foreground ?? defaultColor;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.content}
      style={[typography[variant], { color: textColor }, style]}
      {...textProps}
    />
  );
}
