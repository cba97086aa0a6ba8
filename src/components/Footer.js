import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  contentColumn,
  maxFontScales,
  radii,
  shadows,
  spacing,
} from '../theme/tokens.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { Notice } from './Notice.js';
import { hideToast, useRaisedToasts } from './Toast.js';
import { ActiveTabContext } from './contexts.js';
import { useIsShortScreen } from './useIsShortScreen.js';

/**
 * The fixed bar under a screen's content. `primary` (right, navy) and
 * `secondary` (left, outlined) are Button props; either may be omitted.
 */
export function Footer({ primary, secondary, error, children }) {
  const isShortScreen = useIsShortScreen();
  const buttonProps = {
    compact: isShortScreen,
    maxFontScale: maxFontScales.bar,
  };
  useRaisedToasts(useContext(ActiveTabContext));

  useEffect(() => {
    // An earlier toast would cover the error.
    if (error) {
      hideToast();
    }
  }, [error]);

  return (
    <View style={styles.footer}>
      <View style={[styles.content, isShortScreen && styles.shortContent]}>
        {error ? <Notice tone="danger" message={error} /> : null}
        {children}
        {(primary || secondary) && (
          <ButtonRow>
            {secondary && (
              <Button variant="outlined" {...buttonProps} {...secondary} />
            )}
            {primary && <Button {...buttonProps} {...primary} />}
          </ButtonRow>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.page,
    boxShadow: shadows.footer,
  },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortContent: { paddingVertical: spacing.sm },
});
