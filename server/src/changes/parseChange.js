import { createHash } from 'node:crypto';
import { COMMANDS, idSchema } from '@brimful/rules';
import { configure } from 'safe-stable-stringify';
import { NOT_FOUND_PROBLEM } from '../http/problems.js';

// No command reads deeper than this, and a limit keeps the call stack bounded.
const stringifyCanonically = configure({ maximumDepth: 8 });

const COMMAND_PATTERNS = Object.entries(COMMANDS).map(
  ([command, { route }]) => ({
    command,
    method: route.method,
    pattern: new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  }),
);

/**
 * @typedef {{change: object, fingerprint: string} | {problem: object}} ParsedChange
 *   A request that cannot be a change has a problem, and gets no receipt.
 */

function toInvalidChange(detail) {
  return { problem: { status: 422, code: 'invalid', detail } };
}

/** @returns {ParsedChange} */
export function parseChange({ command, key, params, body = {} }) {
  const { data: id } = idSchema.safeParse(key);
  if (!id) {
    return toInvalidChange('The Idempotency-Key must be a UUID.');
  }
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    return toInvalidChange('The body must be a JSON object.');
  }
  const { at, ...args } = { ...body, ...params };
  // Receipts store this, so its input must stay the same in every release.
  const fingerprint = createHash('sha256')
    .update(stringifyCanonically({ command, args, at }))
    .digest('base64url');
  return { change: { id, command, args, at }, fingerprint };
}

/** @returns {ParsedChange} */
export function parseBatchChange({ key, method, path, body }) {
  const route = COMMAND_PATTERNS.find(
    candidate => candidate.method === method && candidate.pattern.test(path),
  );
  if (!route) {
    return { problem: NOT_FOUND_PROBLEM };
  }
  const params = route.pattern.exec(path).groups;
  return parseChange({ command: route.command, key, params, body });
}
