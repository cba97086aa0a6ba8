import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../scripts/projectRoot.js';

export function resolveProjectPath(relativePath) {
  return path.join(PROJECT_ROOT, relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function readProjectJson(relativePath) {
  return JSON.parse(readProjectFile(relativePath));
}
