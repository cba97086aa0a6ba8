import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../theme/tokens.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { DemoBanner } from './DemoBanner.js';
import { ModalLayer } from './ModalLayer.js';
import { Notice } from './Notice.js';
import { ScrollArea } from './ScrollArea.js';
import { Text } from './Text.js';

/**
 * A centred card. Its body scrolls while its buttons stay above the keyboard.
 * A tap outside does not close it, so that typed text is not lost by accident.
 *
 * @param {object} [props.confirm] Button props for the right-hand pill.
 * @param {string|null} [props.cancelLabel] The left-hand pill, which calls
 *   `onClose`; null omits it.
 * @param {string} [props.error] Shown above the buttons.
 * @param {ReactNode} [props.actions] Further buttons, above the two pills.
 * @param {boolean} [props.flush] Removes the body's padding, for rows.
 * @param {ReactNode} [props.overlay] Dialogs or modals that open over this one.
 */
export function Dialog({
  visible = true,
  title,
  message,
  error,
  actions,
  confirm,
  cancelLabel = confirm ? 'Cancel' : 'Close',
  onClose,
  flush = false,
  overlay,
  children,
}) {
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <ModalLayer label={title} onClose={onClose} overlay={overlay}>
      <View
        style={[
          styles.backdrop,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          <View style={styles.card}>
            <DemoBanner />
            <View style={styles.titleBand}>
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                color={colors.navy}
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {title}
              </Text>
            </View>
            <ScrollArea
              style={styles.body}
              contentStyle={flush ? styles.flushContent : styles.content}
            >
              {message ? (
                <Text style={flush && styles.flushMessage}>{message}</Text>
              ) : null}
              {children}
            </ScrollArea>
            <View style={styles.actions}>
              {error ? <Notice tone="danger" message={error} /> : null}
              {actions}
              <ButtonRow>
                {cancelLabel && (
                  <Button
                    variant="outlined"
                    label={cancelLabel}
                    onPress={onClose}
                  />
                )}
                {confirm && <Button {...confirm} />}
              </ButtonRow>
            </View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    marginVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  titleBand: { padding: spacing.lg, backgroundColor: colors.surfaceTint },
  body: { flexGrow: 0 },
  content: { paddingBottom: spacing.xs },
  flushContent: { gap: 0, padding: 0 },
  flushMessage: { padding: spacing.lg },
  actions: { gap: spacing.md, padding: spacing.lg },
});
