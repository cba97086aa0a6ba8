import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../components/index.js';
import { useCameraStatus } from '../device/useCameraStatus.js';
import { ScanAnythingButton } from '../screens/scan/ScanAnythingButton.js';
import {
  colors,
  contentColumn,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../theme/tokens.js';
import { TAB_ROUTES } from './routes.js';

function TabButton({ name, isSelected, onPress }) {
  const { icon } = TAB_ROUTES.find(route => route.name === name);
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View
        collapsable={false}
        style={[styles.pill, isSelected && styles.selectedPill]}
      >
        <Icon
          icon={icon}
          color={isSelected ? colors.navy : colors.textMuted}
          strokeWidth={isSelected ? 2.5 : 2}
        />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? colors.navy : colors.textMuted}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {name}
      </Text>
    </Pressable>
  );
}

/** Keeps its width while the camera is being checked, so that the tabs do not shift. */
function ScanSlot() {
  const status = useCameraStatus({ isLaunching: true });
  if (status === 'refused' || status === 'noCamera') {
    return null;
  }
  return (
    <View style={styles.scanSlot}>
      <ScanAnythingButton />
    </View>
  );
}

export function TabBar({ state, navigation, insets }) {
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.row}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              name={name}
              isSelected={index === state.index}
              onPress={() =>
                navigation.navigate(name, undefined, { merge: true })
              }
            />
          ))}
        </View>
        <ScanSlot />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
  },
  row: {
    ...contentColumn,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.pressed },
  scanSlot: {
    width: sizes.roundButton,
    marginLeft: spacing.xs,
    marginRight: spacing.sm,
  },
});
