import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';
import { CountBadge, Icon } from '../../components/index.js';
import { useSyncStatus } from '../../store/index.js';
import { colors, radii, sizes, spacing } from '../../theme/tokens.js';
import { summarizeSync } from './syncSummary.js';

/** The queue count on a navy header. It opens the sync queue. */
export function QueueBadge() {
  const navigation = useNavigation();
  const { label, icon, count } = useSyncStatus(summarizeSync);
  return (
    <Pressable
      role="button"
      aria-label={`Sync queue: ${label}`}
      onPress={() => navigation.navigate('SyncQueue')}
      style={({ pressed }) => [styles.badge, pressed && styles.pressed]}
    >
      <Icon icon={icon} color={colors.textOnDark} />
      <CountBadge count={count} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.pressedOnDark },
});
