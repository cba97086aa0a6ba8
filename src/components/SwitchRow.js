import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors } from '../theme/tokens.js';
import { RowContent } from './ListRow.js';

const TRACK_COLORS = { false: colors.controlBorder, true: colors.navy };

/** Takes RowContent's props. The whole row is the control; the Switch only displays `value`. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  disabled = false,
  ...contentProps
}) {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden inert style={styles.indicator}>
            <Switch
              value={value}
              disabled={disabled}
              trackColor={TRACK_COLORS}
              thumbColor={colors.surface}
              activeThumbColor={colors.surface}
            />
          </View>
        }
        {...contentProps}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  pressed: { backgroundColor: colors.pressed },
});
