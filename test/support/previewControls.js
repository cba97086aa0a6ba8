/* global window */
import { ABSENCE_TIMEOUT_MS } from '../../src/device/sightingFilter.js';

/**
 * Sets switches such as `hasSignal`, `cameraPermission` and `biometrics` in a
 * Playwright page. dev/stand-ins/phone.js lists the values. They survive a reload.
 */
export async function setSwitches(page, switches) {
  await page.waitForFunction(() => window.preview);
  await page.evaluate(values => window.preview.setSwitches(values), switches);
}

/** Waits for the camera to be active, then shows it a barcode for several frames. */
export async function presentBarcode(page, value, type = 'code-128') {
  await page.waitForFunction(() => window.preview.phone.isCameraActive());
  await page.evaluate(label => window.preview.phone.presentLabels([label]), {
    type,
    value,
  });
}

/** Keeps the view empty until presenting the same barcode is a new sighting. */
export async function withdrawBarcode(page) {
  await page.waitForTimeout(ABSENCE_TIMEOUT_MS);
}
