import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SecondTapBlocker } from './DoubleTapGuard.js';
import { useIsActiveModal } from './ModalQueue.js';
import { ModalCoveredContext, TabBarContext } from './contexts.js';

// Inside an `overlay`: registers the nested layer's close handler with its parent.
const ParentLayerContext = createContext(null);

function NativeLayer({ label, onClose, children }) {
  if (!useIsActiveModal()) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <TabBarContext value={false}>{children}</TabBarContext>
      <SecondTapBlocker />
    </Modal>
  );
}

function NestedLayer({ label, onClose, children }) {
  const setParentOverlay = useContext(ParentLayerContext);
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(() => {
    setParentOverlay({ close: () => onCloseRef.current() });
    return () => setParentOverlay(null);
  }, [setParentOverlay]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/**
 * Covers the app while mounted. A layer passed as `overlay` is drawn inside
 * this one's native Modal, because iOS cannot reliably stack or jointly dismiss
 * two. Android's back button closes the topmost layer.
 */
export function ModalLayer({ label, onClose, overlay, children }) {
  const Layer = useContext(ParentLayerContext) ? NestedLayer : NativeLayer;
  const [openOverlay, setOpenOverlay] = useState(null);
  const isCovered = openOverlay !== null;
  return (
    <Layer label={label} onClose={isCovered ? openOverlay.close : onClose}>
      <View
        aria-hidden={isCovered}
        inert={isCovered}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        <ModalCoveredContext value={isCovered}>{children}</ModalCoveredContext>
      </View>
      <ParentLayerContext value={setOpenOverlay}>{overlay}</ParentLayerContext>
    </Layer>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
