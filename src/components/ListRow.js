import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon } from '../theme/icons.js';
import { colors, sizes, spacing } from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Icon } from './Icon.js';
import { IconDisc } from './IconDisc.js';
import { Text } from './Text.js';

/** The inside of a row, shared by ListRow, SwitchRow and ChoiceRow. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
}) {
  return (
    <View style={styles.content}>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="detail" muted>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value !== undefined && (
          <Text variant="bodyStrong" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** Takes RowContent's props. With `onPress` it is a button and has a chevron. */
export function ListRow({
  onPress,
  accessibilityLabel,
  trailing,
  ...contentProps
}) {
  if (!onPress) {
    return <RowContent trailing={trailing} {...contentProps} />;
  }
  return (
    <GuardedPressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent
        trailing={
          <>
            {trailing}
            <Icon icon={ChevronRightIcon} color={colors.slate} />
          </>
        }
        {...contentProps}
      />
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexBasis: '55%' },
  value: { maxWidth: '100%' },
  pressed: { backgroundColor: colors.pressed },
});
