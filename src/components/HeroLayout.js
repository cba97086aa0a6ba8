import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import Hero from '../assets/hero.svg';
import { colors, contentColumn, sizes, spacing } from '../theme/tokens.js';
import { Text } from './Text.js';
import { Wordmark } from './Wordmark.js';

const SWEEP_HEIGHT = 44;
const MIN_HERO_HEIGHT = 190;
const MAX_HERO_HEIGHT_RATIO = 0.45;

function SweptEdge() {
  return (
    <View aria-hidden style={styles.sweep}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 44"
        preserveAspectRatio="none"
      >
        <Path d="M0 14C110 50 290 42 400 0V44H0Z" fill={colors.amber} />
        <Path d="M0 16C110 51 290 45 400 10V44H0Z" fill={colors.surface} />
      </Svg>
    </View>
  );
}

/** The page for Welcome and Unlock. `children` are its notices and buttons. */
export function HeroLayout({ title, message, children }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const maxHeight = Math.max(
    MIN_HERO_HEIGHT,
    Math.round(height * MAX_HERO_HEIGHT_RATIO),
  );
  return (
    <View style={styles.page}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.hero, { maxHeight }]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Hero width="100%" height="100%" />
          </View>
          <SweptEdge />
          <View style={styles.wordmark}>
            <Wordmark large />
          </View>
        </View>
        <View style={styles.body}>
          <View style={styles.group}>
            <Text role="heading" variant="display" color={colors.navy}>
              {title}
            </Text>
            {message ? <Text muted>{message}</Text> : null}
          </View>
          <View style={styles.group}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  statusBar: { backgroundColor: colors.navy },
  scrollContent: { flexGrow: 1 },
  // Takes the spare height before the body does, and shrinks to fit the buttons in.
  hero: { flexGrow: 100, minHeight: MIN_HERO_HEIGHT },
  // Overlaps the body by a point, so that rounding leaves no dark seam.
  sweep: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: SWEEP_HEIGHT,
  },
  wordmark: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  body: {
    ...contentColumn,
    maxWidth: sizes.dialogMaxWidth,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  group: { gap: spacing.md },
});
