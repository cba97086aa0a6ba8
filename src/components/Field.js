import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

/** The box that TextField and SelectField share. */
export const fieldBoxStyles = {
  box: {
    minHeight: sizes.button,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
};

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="label" tone="danger">
      {message}
    </Text>
  );
}

/** Puts `label` above a control, and `error` (or else `hint`) beneath it. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="detail" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
