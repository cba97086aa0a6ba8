import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/index.js';
import { useToday } from '../../store/index.js';
import { radii, sizes, spacing, tones } from '../../theme/tokens.js';
import { listToolAlerts } from './toolLabels.js';

/** A tool's fault, flag and near or past due date. Renders nothing without any. */
export function ToolAlerts({ tool }) {
  const alerts = listToolAlerts(tool, useToday());
  if (alerts.length === 0) {
    return null;
  }
  return (
    <View style={styles.alerts}>
      {alerts.map(({ kind, tone, icon, title, message }) => (
        <View
          key={kind}
          style={[styles.alert, { backgroundColor: tones[tone].background }]}
        >
          <View style={styles.titleRow}>
            <Icon
              icon={icon}
              color={tones[tone].foreground}
              size={sizes.iconSmall}
            />
            <Text variant="label" tone={tone} style={styles.text}>
              {title}
            </Text>
          </View>
          <Text variant="detail" style={styles.text}>
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { gap: spacing.sm },
  alert: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  titleRow: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
