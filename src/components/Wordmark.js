import { StyleSheet, View } from 'react-native';
import Mark from '../assets/mark.svg';
import { colors, sizes, spacing } from '../theme/tokens.js';
import { Text } from './Text.js';

/** The mark and the name, for a navy background. */
export function Wordmark({ large = false }) {
  const markSize = large ? sizes.disc : sizes.checkbox;
  return (
    <View accessible role="img" aria-label="Brimful" style={styles.wordmark}>
      <Mark width={markSize} height={markSize} />
      <Text
        variant={large ? 'display' : 'heading'}
        color={colors.textOnDark}
        allowFontScaling={false}
      >
        Brimful
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
