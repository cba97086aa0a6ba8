import { StyleSheet, View } from 'react-native';
import { CloseIcon } from '../theme/icons.js';
import { colors } from '../theme/tokens.js';
import { ModalLayer } from './ModalLayer.js';
import { ScreenFrame } from './Screen.js';
import { TitleBar } from './ScreenHeader.js';

/**
 * A page over the app. With `dark` it is black and has no title bar, so
 * `children` must offer a close button. Dialogs that open over it go in
 * `overlay`. It covers toasts, so show messages with Notice.
 */
export function FullScreenModal({
  visible = true,
  title,
  onClose,
  dark = false,
  footer,
  overlay,
  children,
}) {
  if (!visible) {
    return null;
  }
  return (
    <ModalLayer label={title} onClose={onClose} overlay={overlay}>
      <ScreenFrame backgroundColor={dark ? colors.camera : colors.page}>
        {!dark && (
          <TitleBar
            title={title}
            action={{ icon: CloseIcon, label: 'Close', onPress: onClose }}
          />
        )}
        <View style={styles.body}>{children}</View>
        {footer}
      </ScreenFrame>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
