import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, FieldError, Text } from '../../components/index.js';
import { radii, spacing, tones } from '../../theme/tokens.js';

/** A question about one line. Each of `choices` is Button props with a unique label. */
export function LineChoices({ question, choices, error, children }) {
  return (
    <View style={styles.panel}>
      <Text variant="label" tone="warning">
        {question}
      </Text>
      {children}
      <ButtonRow>
        {choices.map(choice => (
          <Button key={choice.label} compact variant="outlined" {...choice} />
        ))}
      </ButtonRow>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: tones.warning.background,
  },
});
