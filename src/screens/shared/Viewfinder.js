import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  ModalCoveredContext,
  Notice,
  Text,
  useAnnouncement,
} from '../../components/index.js';
import { CameraView } from '../../device/CameraView.js';
import { useDevice } from '../../device/DeviceContext.js';
import { CloseIcon, TorchIcon, TorchOffIcon } from '../../theme/icons.js';
import { colors, radii, sizes, spacing } from '../../theme/tokens.js';
import { useScanFilter } from './useScanFilter.js';

const FRAME_WIDTH = 300;
const FRAME_HEIGHT = 200;

/**
 * The inside of a scanner's FullScreenModal. It calls `onScan(code)` once per
 * sighting, except while an overlay covers it. Given `expectedCode`, it
 * reports that code even if it is already in view, and prefers it to any other.
 */
export function Viewfinder({
  hint = 'Point the camera at a barcode',
  isActive,
  expectedCode,
  onScan,
  onClose,
}) {
  const { camera } = useDevice();
  const isCovered = useContext(ModalCoveredContext);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const filter = useScanFilter(expectedCode);
  useAnnouncement(hint);

  useEffect(() => {
    if (!isCovered) {
      filter.extendSightings();
    }
  }, [filter, isCovered]);

  function handleCodes(codes) {
    if (isCovered) {
      return;
    }
    for (const code of filter.filterCodes(codes)) {
      camera.vibrate();
      onScan(code);
    }
  }

  function restartCamera() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View style={styles.viewfinder}>
      <CameraView
        key={attemptCount}
        isActive={isActive && !hasFailed}
        isTorchOn={isTorchOn}
        onCodes={handleCodes}
        onError={() => setHasFailed(true)}
      />
      <View style={styles.controls}>
        <IconButton
          onDark
          icon={CloseIcon}
          label="Close scanner"
          onPress={onClose}
          style={styles.control}
        />
        {camera.hasTorch() && !hasFailed && (
          <IconButton
            onDark={!isTorchOn}
            icon={isTorchOn ? TorchOffIcon : TorchIcon}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={isTorchOn ? styles.activeControl : styles.control}
          />
        )}
      </View>
      <View style={styles.centre}>
        {hasFailed && (
          <Notice
            tone="danger"
            title="The camera stopped"
            message="Another app may be using it. Try again, or close the scanner and search instead."
            action={{ label: 'Try again', onPress: restartCamera }}
            style={styles.notice}
          />
        )}
        {!hasFailed && !isCovered && (
          <>
            <View style={styles.frame} />
            <View style={styles.hint}>
              <Text color={colors.textOnDark} style={styles.hintText}>
                {hint}
              </Text>
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  control: { backgroundColor: colors.navyDark },
  activeControl: { backgroundColor: colors.amber },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    borderWidth: sizes.borderThick,
    borderColor: colors.textOnDark,
    borderRadius: radii.lg,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.navyDark,
  },
  hintText: { textAlign: 'center' },
  notice: { width: '100%', maxWidth: sizes.dialogMaxWidth },
});
