import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { PROJECT_ROOT } from '../../scripts/projectRoot.js';
import {
  IS_HERMESC_AVAILABLE,
  PLATFORMS,
} from '../../scripts/releaseBundle.js';
import { EXAMPLE_SERVER_URL } from '../../scripts/serverUrl.cjs';
import {
  readProjectFile,
  readProjectJson,
  resolveProjectPath,
} from '../support/projectFiles.js';

const MAX_BYTECODE_BYTES = 4_500_000;

/** Returns the project-relative paths of the bundled modules that match `pattern`. */
function findSources(platform, pattern) {
  const { sources } = readProjectJson(`build/${platform}.bundle.map`);
  return sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => pattern.test(source));
}

/** Returns those of `strings` that occur in the bundle. */
function findStrings(platform, strings) {
  const bundle = readProjectFile(`build/${platform}.bundle`);
  return strings.filter(string => bundle.includes(string));
}

describe('npm run bundle', () => {
  before(() => {
    execFileSync(process.execPath, [resolveProjectPath('scripts/bundle.js')], {
      env: { ...process.env, BRIMFUL_SERVER_URL: undefined },
    });
  });

  for (const platform of PLATFORMS) {
    test(
      `${platform}: compiles to less than 4.5 MB of bytecode`,
      {
        skip: !IS_HERMESC_AVAILABLE && 'hermesc has no binary for Linux on Arm',
      },
      () => {
        const { size } = statSync(
          resolveProjectPath(`build/${platform}.bundle.hbc`),
        );
        assert.ok(size < MAX_BYTECODE_BYTES, `The bytecode is ${size} bytes`);
      },
    );

    test(`${platform}: defaults to the example server address`, () => {
      assert.deepEqual(findStrings(platform, [EXAMPLE_SERVER_URL]), [
        EXAMPLE_SERVER_URL,
      ]);
    });

    test(`${platform}: includes the demo`, () => {
      assert.ok(
        findSources(platform, /^dev\//).includes('dev/demo/createDemo.js'),
      );
    });

    test(`${platform}: includes no stand-in, test or server module`, () => {
      assert.deepEqual(
        findSources(
          platform,
          /^(dev\/(?!demo\/)|(bench|scripts|server|test|rules\/test)\/)/,
        ),
        [],
      );
    });

    test(`${platform}: includes no browser library`, () => {
      assert.deepEqual(
        findSources(
          platform,
          /node_modules\/(react-native-web|react-dom|zxing-wasm)\//,
        ),
        [],
      );
    });

    test(`${platform}: contains no stand-in or test device identifier`, () => {
      assert.deepEqual(
        findStrings(platform, ['StandIn', 'createTestDevice']),
        [],
      );
    });

    test(`${platform}: contains no test login`, () => {
      const emails = TEST_LOGINS.map(login => login.email);
      assert.deepEqual(findStrings(platform, emails), []);
    });
  }
});
