import { StyleSheet, View } from 'react-native';
import { UnsentIcon } from '../theme/icons.js';
import { colors, sizes, spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Marks a row whose change is still in the sync queue. */
export function UnsentMark() {
  return (
    <View style={styles.mark}>
      <Icon icon={UnsentIcon} color={colors.textMuted} size={sizes.iconSmall} />
      <Text variant="caption" muted style={styles.label}>
        Not sent yet
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
