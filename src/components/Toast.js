import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  tones,
} from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TONE_ICONS } from './toneIcons.js';

const VISIBLE_MS = 3000;
const DANGER_VISIBLE_MS = 6000;
const FOOTER_CLEARANCE = sizes.button + spacing.xxl;
const MAX_SUCCESS_DETAIL_LINES = 2;
// Brief, because a toast passes over the tab bar and footer as it slides in.
const ANIMATION = {
  enter: { type: 'timing', duration: 150 },
  exit: { type: 'timing', duration: 0 },
};

const isRaisedStore = createStore(() => false);

/** A toast clears one bar. While `isRaised`, it clears a Footer and the tab bar under it. */
export function useRaisedToasts(isRaised) {
  useEffect(() => {
    if (isRaised) {
      isRaisedStore.setState(true);
      return () => isRaisedStore.setState(false);
    }
  }, [isRaised]);
}

function ToastCard({ message, detail, tone }) {
  const { foreground } = tones[tone];
  const isRaised = useStore(isRaisedStore);
  return (
    // A tap dismisses it, and must not reach a control that it hides.
    <GuardedPressable
      role="status"
      onPress={hideToast}
      style={[styles.toast, isRaised && styles.raised]}
    >
      <View style={[styles.strip, { backgroundColor: foreground }]} />
      <Icon icon={TONE_ICONS[tone]} color={foreground} />
      <View style={styles.body}>
        <Text variant="bodyStrong">{message}</Text>
        {detail ? (
          <Text
            variant="detail"
            muted
            numberOfLines={
              tone === 'success' ? MAX_SUCCESS_DETAIL_LINES : undefined
            }
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </GuardedPressable>
  );
}

function renderToast({ isVisible, props }) {
  return isVisible ? <ToastCard {...props} /> : null;
}

const TOAST_CONFIG = { card: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage
      type="card"
      config={TOAST_CONFIG}
      swipeable={false}
      position="bottom"
      animationConfig={ANIMATION}
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      keyboardOffset={FOOTER_CLEARANCE}
    />
  );
}

/** Shows `message` briefly. An open Dialog or FullScreenModal covers it. */
export function showToast(message, { tone = 'success', detail } = {}) {
  ToastMessage.show({
    props: { message, detail, tone },
    visibilityTime: tone === 'danger' ? DANGER_VISIBLE_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    detail ? `${message}. ${detail}` : message,
  );
}

export function hideToast() {
  ToastMessage.hide();
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.dialogMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  raised: { marginBottom: sizes.tabBar },
  strip: { width: spacing.xs, alignSelf: 'stretch', borderRadius: radii.pill },
  body: { flex: 1, paddingVertical: spacing.sm },
});
