/** Builds both release bundles and their Hermes bytecode into build/. */
import { statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './projectRoot.js';
import {
  IS_HERMESC_AVAILABLE,
  PLATFORMS,
  buildBundle,
  compileBytecode,
} from './releaseBundle.js';
import { EXAMPLE_SERVER_URL, assertReleaseServerUrl } from './serverUrl.cjs';

const serverUrl = process.env.BRIMFUL_SERVER_URL || EXAMPLE_SERVER_URL;
const outputDirectory = path.join(PROJECT_ROOT, 'build');

function printFileSize(filePath) {
  const megabytes = (statSync(filePath).size / 1e6).toFixed(2);
  console.log(`${path.relative(PROJECT_ROOT, filePath)}: ${megabytes} MB`);
}

async function buildPlatform(platform) {
  const { bundlePath } = await buildBundle({
    platform,
    serverUrl,
    outputDirectory,
  });
  printFileSize(bundlePath);
  if (IS_HERMESC_AVAILABLE) {
    printFileSize(await compileBytecode(bundlePath));
  } else {
    console.warn(
      `Bytecode skipped: hermesc has no Linux ${process.arch} binary.`,
    );
  }
}

try {
  assertReleaseServerUrl(serverUrl);
  console.log(`Server address: ${serverUrl}`);
  await Promise.all(PLATFORMS.map(buildPlatform));
} catch (error) {
  console.error(error.stderr || error.message);
  process.exitCode = 1;
}
