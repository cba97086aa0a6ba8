/* global axe, document, window */
import { expect } from '@playwright/test';
import axeCore from 'axe-core';

const SCREENSHOT_DIRECTORY = 'build/screens';
const MIN_TARGET_SIZE = 48;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
// The camera stand-in's controls are not part of the app.
const HIDE_CAMERA_CONTROLS_CSS = `
  .camera-controls { display: none !important; }
  html { --camera-controls-height: 0px !important; }
`;

/** Runs in the page. */
function listSmallTargets(minSize) {
  const selector =
    'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll(selector)]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true], [inert]'),
    )
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        Math.min(offsetWidth, offsetHeight) < minSize,
    )
    .map(
      element =>
        `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} x ${element.offsetHeight}`,
    );
}

/** Runs in the page. */
async function listSeriousViolations() {
  const { violations } = await axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Runs in the page. Components size themselves in the frames after a resize. */
async function waitForLayout() {
  for (let frameCount = 0; frameCount < 4; frameCount += 1) {
    await new Promise(window.requestAnimationFrame);
  }
}

/** Saves `<name>-<width>.png` at each width, and audits touch targets and accessibility. */
export async function captureScreen(page, name) {
  if (await page.locator('.camera-controls').isVisible()) {
    await page.addStyleTag({ content: HIDE_CAMERA_CONTROLS_CSS });
  }
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(waitForLayout);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${name}-${viewport.width}.png`,
    });
    const smallTargets = await page.evaluate(listSmallTargets, MIN_TARGET_SIZE);
    expect
      .soft(smallTargets, `${name}: small targets at width ${viewport.width}`)
      .toEqual([]);
  }
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axeCore.source);
  }
  expect
    .soft(await page.evaluate(listSeriousViolations), `${name}: axe violations`)
    .toEqual([]);
}
