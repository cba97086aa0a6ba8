import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackIcon } from '../theme/icons.js';
import {
  colors,
  contentColumn,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Wordmark } from './Wordmark.js';
import { BrandBarSlotContext } from './contexts.js';

export function BrandBar() {
  const slot = useContext(BrandBarSlotContext);
  return (
    <View style={styles.brandBar}>
      <View style={[styles.row, styles.brandRow]}>
        <Wordmark />
        {slot}
      </View>
    </View>
  );
}

function TitleAction({ icon, label, onPress }) {
  if (icon) {
    return <IconButton onDark icon={icon} label={label} onPress={onPress} />;
  }
  return (
    <GuardedPressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.textAction, pressed && styles.pressed]}
    >
      <Text
        variant="bodyStrong"
        color={colors.textOnDark}
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {label}
      </Text>
    </GuardedPressable>
  );
}

/** `action` is `{ label, onPress, icon? }`; with an icon, `label` is only spoken. */
export function TitleBar({ title, onBack, action }) {
  return (
    <View style={styles.titleBar}>
      <View style={styles.row}>
        {onBack && (
          <IconButton onDark icon={BackIcon} label="Back" onPress={onBack} />
        )}
        <Text
          role="heading"
          variant="heading"
          color={colors.textOnDark}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.bar}
          style={[styles.title, !onBack && styles.titleWithoutBack]}
        >
          {title}
        </Text>
        {action && <TitleAction {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  brandBar: { backgroundColor: colors.navy },
  titleBar: { backgroundColor: colors.slate },
  row: {
    ...contentColumn,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  brandRow: { justifyContent: 'space-between', paddingLeft: spacing.lg },
  title: { flex: 1, padding: spacing.xs },
  titleWithoutBack: { paddingLeft: spacing.md },
  textAction: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.slateDark },
});
