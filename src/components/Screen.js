import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/tokens.js';
import { DemoBanner } from './DemoBanner.js';
import { BrandBar, TitleBar } from './ScreenHeader.js';
import { ScrollArea } from './ScrollArea.js';
import { useIsKeyboardVisible } from './useIsKeyboardVisible.js';
import { TabBarContext } from './contexts.js';

/** Safe areas, keyboard avoidance and the Demo banner around a whole page. */
export function ScreenFrame({ children, backgroundColor = colors.page }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(TabBarContext) ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
        },
      ]}
    >
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.statusBar, { height: insets.top }]} />
        <DemoBanner />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A page under the brand bar and title bar, or under `header` if one is given.
 * Set `scroll` to false when the content is a List or SubTabs.
 */
export function Screen({
  title,
  onBack,
  action,
  header,
  footer,
  scroll = true,
  onRefresh,
  contentStyle,
  children,
}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScreenFrame>
      {header ?? (
        <>
          {/* With the keyboard up, a small phone needs the height for its content. */}
          {!isKeyboardVisible && <BrandBar />}
          <TitleBar title={title} onBack={onBack} action={action} />
        </>
      )}
      <View style={styles.fill}>
        {scroll ? (
          <ScrollArea onRefresh={onRefresh} contentStyle={contentStyle}>
            {children}
          </ScrollArea>
        ) : (
          children
        )}
      </View>
      {footer}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  statusBar: { backgroundColor: colors.navy },
});
