import { StyleSheet, View } from 'react-native';
import { Wordmark } from '../../components/index.js';
import { colors } from '../../theme/tokens.js';

/** Continues the native launch screen while storage is read. */
export function LaunchScreen() {
  return (
    <View style={styles.page}>
      <Wordmark large />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
});
