import { FaceIcon, FingerprintIcon } from '../../theme/icons.js';

/** `biometry` is null on a phone with no face or fingerprint enrolled. */
export function getBiometryIcon(biometry) {
  return biometry?.kind === 'face' ? FaceIcon : FingerprintIcon;
}
