import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { PROJECT_ROOT } from '../../scripts/projectRoot.js';
import { buildBundle, runReactNativeCli } from '../../scripts/releaseBundle.js';
import { assertReleaseServerUrl } from '../../scripts/serverUrl.cjs';

const SERVER_CONFIG_PATH = './src/config/server.js';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-address-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

function runNode(args, variables) {
  return execFileSync(process.execPath, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...variables },
    encoding: 'utf8',
  }).trim();
}

function evaluateServerUrl(configuredUrl) {
  const script = `import('${SERVER_CONFIG_PATH}').then(config => console.log(config.SERVER_URL))`;
  return runNode(['--eval', script], { BRIMFUL_SERVER_URL: configuredUrl });
}

/** Returns the source of a release bundle of the server config module alone. */
async function bundleServerConfig(serverUrl) {
  const { bundlePath } = await buildBundle({
    platform: 'android',
    serverUrl,
    outputDirectory: temporaryDirectory,
    entryFile: SERVER_CONFIG_PATH,
  });
  return readFileSync(bundlePath, 'utf8');
}

/** Writes an adb stand-in that prints `deviceList`, and returns the path of its call log. */
function createAdbStandIn(deviceList) {
  const toolsDirectory = path.join(temporaryDirectory, 'platform-tools');
  const logPath = path.join(toolsDirectory, 'calls.log');
  const script = `#!/bin/sh
    if [ "$1" = devices ]; then echo '${deviceList}'; else echo "$*" >> '${logPath}'; fi`;
  mkdirSync(toolsDirectory);
  writeFileSync(path.join(toolsDirectory, 'adb'), script, { mode: 0o755 });
  return logPath;
}

test('SERVER_URL defaults to the dev server', () => {
  assert.equal(evaluateServerUrl(undefined), 'http://127.0.0.1:4000');
});

test('SERVER_URL has no trailing slash', () => {
  assert.equal(
    evaluateServerUrl('https://stock.example.com/'),
    'https://stock.example.com',
  );
});

for (const serverUrl of [
  'https://stock.example.com',
  'https://stock.example.com/',
  'https://stock.example.com:8443',
]) {
  test(`a release accepts "${serverUrl}"`, () => {
    assert.doesNotThrow(() => assertReleaseServerUrl(serverUrl));
  });
}

for (const serverUrl of [
  '',
  'stock.example.com',
  'http://stock.example.com',
  'https://',
  'https://stock.example.com ',
  'https://stock.example.com:port',
  'https://stock.example.com/api',
  'https://stock.example.com?company=1',
  'https://user:secret@stock.example.com',
]) {
  test(`a release rejects "${serverUrl}"`, () => {
    assert.throws(
      () => assertReleaseServerUrl(serverUrl),
      /BRIMFUL_SERVER_URL/,
    );
  });
}

test('a release build without an address fails with a sentence', async () => {
  await assert.rejects(bundleServerConfig(undefined), {
    stderr: /A release build needs BRIMFUL_SERVER_URL .+ but it is not set/,
  });
});

test('a debug build needs no address', async () => {
  const args = [
    'bundle',
    '--dev=true',
    `--entry-file=${SERVER_CONFIG_PATH}`,
    `--bundle-output=${temporaryDirectory}/debug.bundle`,
  ];
  await assert.doesNotReject(
    runReactNativeCli(args, { BRIMFUL_SERVER_URL: undefined }),
  );
});

test("a changed address invalidates Metro's cache", async () => {
  await bundleServerConfig('https://first.example.com');
  const bundle = await bundleServerConfig('https://second.example.com');
  assert.ok(bundle.includes('https://second.example.com'));
});

test('the dev server port is reversed on each authorized Android device', () => {
  const logPath = createAdbStandIn(
    [
      'List of devices attached',
      'emulator-5554\tdevice',
      'PHONE1\tunauthorized',
      'PHONE2\tdevice',
    ].join('\n'),
  );

  runNode(['scripts/reverseServerPort.js'], {
    ANDROID_HOME: temporaryDirectory,
  });

  assert.deepEqual(readFileSync(logPath, 'utf8').trim().split('\n'), [
    '-s emulator-5554 reverse tcp:4000 tcp:4000',
    '-s PHONE2 reverse tcp:4000 tcp:4000',
  ]);
});
