/** Builds both release bundles and their Hermes bytecode into build/. */
import { statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './projectRoot.js';
import { PLATFORMS, buildBundle, compileBytecode } from './releaseBundle.js';
import { EXAMPLE_SERVER_URL } from './serverUrl.cjs';

const serverUrl = process.env.BRIMFUL_SERVER_URL || EXAMPLE_SERVER_URL;
const outputDirectory = path.join(PROJECT_ROOT, 'build');

try {
  console.log(`Server address: ${serverUrl}`);
  for (const platform of PLATFORMS) {
    const { bundlePath } = await buildBundle({
      platform,
      serverUrl,
      outputDirectory,
    });
    const bytecodePath = await compileBytecode(bundlePath);
    const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
    console.log(
      `${path.relative(PROJECT_ROOT, bytecodePath)}: ${megabytes} MB`,
    );
  }
} catch (error) {
  console.error(error.stderr || error.message);
  process.exitCode = 1;
}
