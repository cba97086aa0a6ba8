import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Text } from './Text.js';

/**
 * With `onPress` the whole card is a button, so `children` must hold no
 * control: pass buttons as `actions` (below) or `sideAction` (on the right).
 * A `flush` card has no padding and divides its children with lines, for
 * ListRow and SwitchRow.
 */
export function Card({
  children,
  onPress,
  accessibilityLabel,
  actions,
  sideAction,
  flush = false,
  style,
}) {
  const bodyStyle = flush ? styles.flushBody : styles.body;
  const content = flush ? addDividers(children) : children;
  const body = onPress ? (
    <GuardedPressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [bodyStyle, pressed && styles.pressed]}
    >
      {content}
    </GuardedPressable>
  ) : (
    <View style={bodyStyle}>{content}</View>
  );
  return (
    <View style={[styles.card, style]}>
      {sideAction ? (
        <View style={styles.splitRow}>
          <View style={styles.splitBody}>{body}</View>
          <View style={styles.sideAction}>{sideAction}</View>
        </View>
      ) : (
        body
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

function addDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <View key={child.key} style={index > 0 && styles.divided}>
      {child}
    </View>
  ));
}

/** A card's title, with a Tag or other `accessory` that wraps below a long one. */
export function CardHeader({ title, subtitle, accessory }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" muted>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  flushBody: { borderRadius: radii.card, overflow: 'hidden' },
  pressed: { backgroundColor: colors.pressed },
  divided: { borderTopWidth: sizes.border, borderTopColor: colors.divider },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  splitRow: { flexDirection: 'row', flexWrap: 'wrap' },
  splitBody: { flexGrow: 1, flexBasis: '55%' },
  sideAction: {
    justifyContent: 'center',
    marginLeft: 'auto',
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  titles: { flexGrow: 1, flexBasis: '55%' },
});
