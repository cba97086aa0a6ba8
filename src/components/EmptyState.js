import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BoxIcon } from '../theme/icons.js';
import { colors, contentColumn, sizes, spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { IconDisc } from './IconDisc.js';
import { Text } from './Text.js';
import { useIsShortScreen } from './useIsShortScreen.js';

/** Says why there is nothing here and what to do next. `action` is Button props. */
export function EmptyState({ icon = BoxIcon, tone, title, message, action }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.state, isShortScreen && styles.shortState]}>
      <IconDisc large={!isShortScreen} icon={icon} tone={tone} />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text muted style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button compact variant="outlined" style={styles.action} {...action} />
      )}
    </View>
  );
}

export function LoadingState({ label = 'Loading…' }) {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.navy} />
      <Text muted style={styles.message}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    ...contentColumn,
    maxWidth: sizes.dialogMaxWidth,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  shortState: { gap: spacing.xs, paddingVertical: 0 },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { textAlign: 'center' },
  action: { marginTop: spacing.sm },
});
