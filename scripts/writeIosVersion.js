/** Copies package.json's version into the Xcode project. `npm version` runs this. */
import { readFileSync, writeFileSync } from 'node:fs';

const XCODE_PROJECT_PATH = 'ios/Brimful.xcodeproj/project.pbxproj';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const project = readFileSync(XCODE_PROJECT_PATH, 'utf8');

writeFileSync(
  XCODE_PROJECT_PATH,
  project.replaceAll(
    /MARKETING_VERSION = .+;/g,
    `MARKETING_VERSION = ${version};`,
  ),
);
