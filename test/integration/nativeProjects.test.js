import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { PNG } from 'pngjs';
import { PLATFORMS, runReactNativeCli } from '../../scripts/releaseBundle.js';
import { APP_CLIENT } from '../../server/src/auth/clients.js';
import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URL } from '../../src/config/oauth.js';
import {
  readProjectFile,
  readProjectJson,
  resolveProjectPath,
} from '../support/projectFiles.js';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

function readManifest(moduleDirectory) {
  const manifestPath = path.join(
    moduleDirectory,
    'src/main/AndroidManifest.xml',
  );
  return xmlParser.parse(readFileSync(manifestPath, 'utf8')).manifest;
}

function listPermissions(manifest) {
  const elements = manifest['uses-permission'] ?? [];
  return elements.map(({ name }) => name.replace('android.permission.', ''));
}

function isNativeModule(packageName) {
  const fileNames = readdirSync(
    resolveProjectPath(`node_modules/${packageName}`),
  );
  return (
    packageName !== 'react-native' &&
    fileNames.some(name => name === 'android' || name.endsWith('.podspec'))
  );
}

const packageJson = readProjectJson('package.json');
const appName = readProjectJson('app.json').name;
const appManifest = readManifest(resolveProjectPath('android/app'));
const buildGradle = readProjectFile('android/app/build.gradle');
const infoPlist = plist.parse(readProjectFile('ios/Brimful/Info.plist'));
const xcodeProject = readProjectFile('ios/Brimful.xcodeproj/project.pbxproj');
const cliConfig = JSON.parse((await runReactNativeCli(['config'])).stdout);
const linkedModules = Object.values(cliConfig.dependencies);

for (const platform of PLATFORMS) {
  test(`autolinking finds every native module for ${platform}`, () => {
    const expectedNames = Object.keys(packageJson.dependencies).filter(
      isNativeModule,
    );
    const linkedNames = linkedModules
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);

    assert.notDeepEqual(expectedNames, []);
    assert.deepEqual(linkedNames.sort(), expectedNames.sort());
  });
}

describe('the sign-in redirect', () => {
  const [scheme] = OAUTH_REDIRECT_URL.split(':');

  test('is registered on the server', () => {
    assert.equal(APP_CLIENT.client_id, OAUTH_CLIENT_ID);
    assert.deepEqual(APP_CLIENT.redirect_uris, [OAUTH_REDIRECT_URL]);
  });

  test("has its scheme in Gradle's manifest placeholder", () => {
    const [, placeholder] = buildGradle.match(/appAuthRedirectScheme: "(.+)"/);
    assert.equal(placeholder, scheme);
  });

  test("has no intent filter that competes with AppAuth's", () => {
    assert.deepEqual(appManifest.application.activity['intent-filter'], {
      action: { name: 'android.intent.action.MAIN' },
      category: { name: 'android.intent.category.LAUNCHER' },
    });
  });

  test('has its scheme in Info.plist', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap(
      type => type.CFBundleURLSchemes,
    );
    assert.deepEqual(schemes, [scheme]);
  });
});

describe('the Android project', () => {
  test('starts the component that index.js registers', () => {
    const source = readProjectFile(
      'android/app/src/main/java/com/brimful/app/MainActivity.kt',
    );
    assert.ok(source.includes(`getMainComponentName(): String = "${appName}"`));
  });

  test('requests only the expected permissions, including those of linked modules', () => {
    const moduleManifests = linkedModules.map(({ platforms }) =>
      readManifest(platforms.android.sourceDir),
    );
    const permissions = new Set(
      [appManifest, ...moduleManifests].flatMap(listPermissions),
    );

    assert.deepEqual([...permissions].sort(), [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('uses a launch mode that keeps the sign-in page open', () => {
    assert.equal(appManifest.application.activity.launchMode, 'singleTop');
  });

  test('disables backups', () => {
    assert.equal(appManifest.application.allowBackup, 'false');
  });

  test('bundles the barcode model', () => {
    assert.match(
      readProjectFile('android/gradle.properties'),
      /^VisionCamera_enableCodeScanner=true$/m,
    );
  });

  test('signs a release with the release key', () => {
    assert.match(
      buildGradle,
      /release {\s+signingConfig signingConfigs\.release\s/,
    );
  });
});

describe('the iOS project', () => {
  test('has its pods installed before npm run ios builds it', () => {
    assert.deepEqual(packageJson.scripts.preios.split(' && '), [
      'bundle install',
      'cd ios',
      'bundle exec pod install',
    ]);
  });

  test('starts the component that index.js registers', () => {
    const source = readProjectFile('ios/Brimful/SceneDelegate.swift');
    assert.ok(source.includes(`withModuleName: "${appName}"`));
  });

  test("has package.json's version in Debug and Release", () => {
    const expectedSetting = `MARKETING_VERSION = ${packageJson.version};`;
    assert.deepEqual(xcodeProject.match(/MARKETING_VERSION = .+;/g), [
      expectedSetting,
      expectedSetting,
    ]);
  });

  test('has usage descriptions for the camera and Face ID only', () => {
    const keys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(keys, [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
    ]);
  });

  test('lists every Swift file in the Sources phase', () => {
    const unlistedFiles = readdirSync(resolveProjectPath('ios/Brimful'))
      .filter(name => name.endsWith('.swift'))
      .filter(name => !xcodeProject.includes(`${name} in Sources */,`));
    assert.deepEqual(unlistedFiles, []);
  });

  test('references no missing file', () => {
    const missingFiles = xcodeProject
      .match(/(?<== "?)Brimful\/[^";]+/g)
      .filter(filePath => !existsSync(resolveProjectPath(`ios/${filePath}`)));
    assert.deepEqual(missingFiles, []);
  });

  test('has a 1024-pixel icon with no alpha channel', () => {
    const iconPath = resolveProjectPath(
      'ios/Brimful/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );
    const { width, height, alpha } = PNG.sync.read(readFileSync(iconPath));
    assert.deepEqual(
      { width, height, alpha },
      { width: 1024, height: 1024, alpha: false },
    );
  });
});
