import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from './projectRoot.js';

export const PLATFORMS = ['android', 'ios'];

/** hermes-compiler has no entry point; React Native's Gradle plugin uses these paths. */
const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/** hermes-compiler ships no binary for Linux on Arm. */
export const IS_HERMESC_AVAILABLE =
  process.platform !== 'linux' || process.arch === 'x64';

const runFile = promisify(execFile);
const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs the React Native CLI with `args`, adding `variables` to its environment. */
export function runReactNativeCli(args, variables = {}) {
  return runFile(
    process.execPath,
    [resolveModule('react-native/cli.js'), ...args],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...variables },
    },
  );
}

/** Bundles `entryFile` for `platform` with the options that Gradle and Xcode use for a release. */
export async function buildBundle({
  platform,
  serverUrl,
  outputDirectory,
  entryFile = 'index.js',
}) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { BRIMFUL_SERVER_URL: serverUrl },
  );
  return { bundlePath, sourceMapPath };
}

/** Compiles `bundlePath` to optimized Hermes bytecode and returns the output path. */
export async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  await runFile(resolveModule(HERMESC_PATHS[process.platform]), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}
