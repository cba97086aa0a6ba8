import { Pressable, StyleSheet, View } from 'react-native';
import Mark from '../../assets/mark.svg';
import { Avatar, Text } from '../../components/index.js';
import {
  useCompany,
  useCurrentUser,
  useCurrentVan,
  useToday,
} from '../../store/index.js';
import {
  colors,
  contentColumn,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens.js';
import { formatDate } from '../../utils/formatTime.js';
import { ROLE_LABELS } from '../../utils/roleLabels.js';
import { QueueBadge } from '../more/QueueBadge.js';
import { toTab, useOpenDestination } from './destinations.js';

/** How far the tiles reach up over the greeting's lower edge. */
export const TILE_OVERLAP = 56;

/** The part of the navy header that stays in view. */
export function CompanyBar() {
  const company = useCompany();
  const { displayName } = useCurrentUser();
  const openDestination = useOpenDestination();
  return (
    <View style={styles.bar}>
      <View style={styles.barRow}>
        <View aria-hidden>
          <Mark width={sizes.iconLarge} height={sizes.iconLarge} />
        </View>
        <Text
          role="heading"
          variant="bodyStrong"
          color={colors.textOnDark}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.bar}
          style={styles.companyName}
        >
          {company.name}
        </Text>
        <QueueBadge />
        <Pressable
          role="button"
          accessibilityHint="Opens your profile"
          onPress={() => openDestination(toTab('More'))}
          style={({ pressed }) => [styles.profile, pressed && styles.pressed]}
        >
          <Avatar name={displayName} />
        </Pressable>
      </View>
    </View>
  );
}

/** The part of the navy header that scrolls away. */
export function Greeting() {
  const { displayName, role } = useCurrentUser();
  const van = useCurrentVan();
  const today = useToday();
  const [firstName] = displayName.split(/\s+/);
  const details = [formatDate(today, today), ROLE_LABELS[role], van?.reg];
  return (
    <View style={styles.greeting}>
      <View style={styles.greetingColumn}>
        <Text variant="title" color={colors.textOnDark}>
          Hello, {firstName}
        </Text>
        <Text variant="detail" color={colors.textOnDarkMuted}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.navy },
  barRow: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  companyName: { flex: 1, marginLeft: spacing.sm },
  profile: { padding: spacing.xs, borderRadius: radii.pill },
  pressed: { backgroundColor: colors.pressedOnDark },
  greeting: {
    paddingTop: spacing.sm,
    paddingBottom: TILE_OVERLAP + spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.navy,
  },
  greetingColumn: { ...contentColumn, paddingHorizontal: spacing.lg },
});
