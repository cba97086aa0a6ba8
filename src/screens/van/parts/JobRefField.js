import { getJobKey } from '@brimful/rules';
import { StyleSheet, View } from 'react-native';
import { FilterChips, Text, TextField } from '../../../components/index.js';
import { useRows } from '../../../store/index.js';
import { selectRecentJobRefs } from '../../../store/selectors/vans.js';
import { spacing } from '../../../theme/tokens.js';

/** A job reference, with the van's recent ones offered beneath it. */
export function JobRefField({ vanId, value, error, onChangeText }) {
  const recentJobRefs = useRows(selectRecentJobRefs, vanId);
  return (
    <View>
      <TextField
        label="Job reference"
        value={value}
        error={error}
        onChangeText={onChangeText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {recentJobRefs.length > 0 && (
        <>
          <Text variant="caption" muted style={styles.caption}>
            Recent jobs
          </Text>
          <FilterChips
            label="Recent jobs"
            options={recentJobRefs.map(jobRef => ({
              value: jobRef,
              label: jobRef,
            }))}
            value={recentJobRefs.find(
              jobRef => getJobKey(jobRef) === getJobKey(value),
            )}
            onChange={onChangeText}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.sm },
});
