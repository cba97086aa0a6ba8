import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../components/index.js';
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
          color={isSelected ? colors.textOnDark : colors.textMuted}
        />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? colors.navy : colors.textMuted}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {name}
      </Text>
    </Pressable>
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
  },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.navy },
});
