import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  tones,
} from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TONE_ICONS } from './toneIcons.js';

const VISIBLE_MS = 3000;
const DANGER_VISIBLE_MS = 6000;

function ToastCard({ message, detail, tone }) {
  const { foreground } = tones[tone];
  return (
    <View role="status" style={styles.toast}>
      <View style={[styles.strip, { backgroundColor: foreground }]} />
      <Icon icon={TONE_ICONS[tone]} color={foreground} />
      <View style={styles.body}>
        <Text variant="bodyStrong">{message}</Text>
        {detail ? (
          <Text variant="detail" muted>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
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
      topOffset={insets.top + spacing.xxl}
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
  // Touches pass through, so that a toast never blocks the Back button.
  toast: {
    pointerEvents: 'none',
    width: '92%',
    maxWidth: sizes.dialogMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  strip: { width: spacing.xs, alignSelf: 'stretch', borderRadius: radii.pill },
  body: { flex: 1, paddingVertical: spacing.sm },
});
