import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens.js';

/** `label` is read by screen readers. Show the figures in text beside the bar. */
export function ProgressBar({ value, max, label }) {
  const percent =
    max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.progressBar,
    borderRadius: radii.pill,
    backgroundColor: colors.mint,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
});
