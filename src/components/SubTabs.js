import { useContext } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import {
  colors,
  contentColumn,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../theme/tokens.js';
import { CountBadge } from './CountBadge.js';
import { Text } from './Text.js';
import { ActiveTabContext } from './contexts.js';
import { useLayoutSize } from './useLayoutSize.js';

const MIN_WIDTH_FOR_INLINE_COUNT = 92;

function SubTabBar({ tabs, activeKey, onChange }) {
  const [{ width }, handleLayout] = useLayoutSize();
  const isNarrow =
    width > 0 && width / tabs.length < MIN_WIDTH_FOR_INLINE_COUNT;
  const stacksCounts = isNarrow && tabs.some(tab => tab.count > 0);
  return (
    <View style={styles.bar} onLayout={handleLayout}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        style={contentColumn}
        contentContainerStyle={styles.barContent}
      >
        <View role="tablist" style={styles.tabList}>
          {tabs.map(({ key, label, count }) => (
            <Pressable
              key={key}
              role="tab"
              aria-label={count ? `${label}, ${count}` : label}
              aria-selected={key === activeKey}
              onPress={() => onChange(key)}
              style={({ pressed }) => [
                styles.tab,
                stacksCounts && styles.stackedTab,
                pressed && styles.pressed,
              ]}
            >
              <Text
                variant="label"
                color={key === activeKey ? colors.navy : colors.textMuted}
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {label}
              </Text>
              <CountBadge count={count} />
              {key === activeKey && <View style={styles.underline} />}
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/**
 * `tabs` is a list of `{ key, label, count? }`; `renderTab(key)` returns a
 * tab's content. A tab mounts when first opened and then keeps its state.
 */
export function SubTabs({ tabs, activeKey, onChange, renderTab }) {
  const isInActiveTab = useContext(ActiveTabContext);
  const index = tabs.findIndex(tab => tab.key === activeKey);
  return (
    <TabView
      lazy
      swipeEnabled={false}
      animationEnabled={false}
      navigationState={{ index, routes: tabs }}
      onIndexChange={nextIndex => onChange(tabs[nextIndex].key)}
      renderTabBar={() => (
        <SubTabBar tabs={tabs} activeKey={activeKey} onChange={onChange} />
      )}
      renderScene={({ route }) => (
        <View
          role="tabpanel"
          inert={route.key !== activeKey}
          style={styles.scene}
        >
          <ActiveTabContext value={isInActiveTab && route.key === activeKey}>
            {renderTab(route.key)}
          </ActiveTabContext>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  barContent: { flexGrow: 1 },
  tabList: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  stackedTab: { flexDirection: 'column-reverse', justifyContent: 'flex-start' },
  pressed: { backgroundColor: colors.pressed },
  underline: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    height: sizes.tabUnderline,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    backgroundColor: colors.navy,
  },
  scene: { flex: 1 },
});
