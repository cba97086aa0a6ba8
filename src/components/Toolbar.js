import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../theme/tokens.js';

/**
 * Holds a SearchField or FilterChips above a List. A search field inside the
 * list's header would lose focus as the results change.
 */
export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    ...contentColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
