import { Notice } from '../../components/index.js';
import { useDevice } from '../../device/DeviceContext.js';
import { useCameraStatus } from '../../device/useCameraStatus.js';
import { CameraIcon } from '../../theme/icons.js';

/** A refusal hides every scan button, so this is the only route back to scanning. */
export function CameraRefusalNotice() {
  const { openSettings } = useDevice();
  if (useCameraStatus() !== 'refused') {
    return null;
  }
  return (
    <Notice
      icon={CameraIcon}
      title="Scanning is off"
      message="To scan barcodes, allow Brimful to use the camera in your phone’s settings."
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
