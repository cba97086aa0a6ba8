import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TONE_ICONS } from './toneIcons.js';
import { useAnnouncement } from './useAnnouncement.js';

/** A tinted message within a screen or dialog. `action` is Button props. */
export function Notice({ tone = 'info', icon, title, message, action, style }) {
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View style={styles.body}>
        {title ? (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {action && (
          <Button
            compact
            variant="outlined"
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
