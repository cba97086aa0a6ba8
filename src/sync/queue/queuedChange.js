import { COMMANDS } from '@brimful/rules';
import { z } from 'zod';
import { decodeRecord } from '../userStorage.js';

/**
 * @typedef {object} QueuedChange
 * @property {string} id The idempotency key.
 * @property {number} sequence The position in the queue.
 * @property {string} table
 * @property {'insert' | 'update'} op
 * @property {{command: string, args: object}} payload Never changes.
 * @property {string} createdAt Sent as the change's `at`.
 * @property {string} description The change in the user's words.
 * @property {string[]} orderingKeys
 * @property {string} status
 *   - `pending`, or `failed` after ten attempts: the server has yet to answer.
 *   - `acknowledged`: accepted, and replayed until a pull carries its receipt.
 *   - `settled`: the cache includes it, and its key is about to be removed.
 *   - `refused`: rolled back, and listed until dismissed.
 *   - `unreadable`: the stored value cannot be decoded. Never itself stored.
 * @property {number} attempts
 * @property {?string} lastError A sentence for the user.
 * @property {?string} lastErrorKind The `kind` of the ApiError.
 * @property {?number} nextAttemptAtMs
 * @property {?object} problem Why it was refused.
 */

const storedChangeSchema = z.object({
  id: z.string(),
  sequence: z.int(),
  table: z.string(),
  op: z.enum(['insert', 'update']),
  payload: z.object({
    command: z.enum(Object.keys(COMMANDS)),
    args: z.looseObject({}),
  }),
  createdAt: z.iso.datetime(),
  description: z.string(),
  orderingKeys: z.array(z.string()),
  status: z.enum(['pending', 'failed', 'acknowledged', 'settled', 'refused']),
  attempts: z.int(),
  lastError: z.string().nullable(),
  lastErrorKind: z.string().nullable(),
  nextAttemptAtMs: z.number().nullable(),
  problem: z.looseObject({}).nullable(),
});

export const UNATTEMPTED_FIELDS = {
  status: 'pending',
  attempts: 0,
  lastError: null,
  lastErrorKind: null,
  nextAttemptAtMs: null,
  problem: null,
};

export function createQueuedChange(
  { id, command, args, at },
  summary,
  sequence,
) {
  return {
    id,
    sequence,
    ...summary,
    op: COMMANDS[command].route.path.includes('/:id') ? 'update' : 'insert',
    payload: { command, args },
    createdAt: at,
    ...UNATTEMPTED_FIELDS,
  };
}

export function decodeQueuedChange(id, text) {
  const change = decodeRecord(text, storedChangeSchema);
  if (change?.id === id) {
    return change;
  }
  return {
    ...UNATTEMPTED_FIELDS,
    id,
    sequence: 0,
    createdAt: null,
    description: 'A change that cannot be read',
    status: 'unreadable',
    lastError:
      'It is damaged on this phone and cannot be sent. Check your recent entries, and enter any that is missing again.',
  };
}

/** Returns the Change that the rules and the API take. */
export function toChange({ id, payload, createdAt }) {
  return { id, ...payload, at: createdAt };
}

export function markRefused(change, problem) {
  return { ...change, status: 'refused', problem, lastError: problem.detail };
}

export function isUnsent({ status }) {
  return status === 'pending' || status === 'failed';
}

export function isReplayed(change) {
  return isUnsent(change) || change.status === 'acknowledged';
}
