import { v5 as createNameBasedUuid } from 'uuid';

// Ids derived from it are stored, so it must never change.
const NAMESPACE = '5c0f6f0e-8f3b-4d0a-9b57-1f1f3b7a6c21';

/** Returns the same UUID for the same parts, on the phone and on the server. */
export function deriveId(...parts) {
  return createNameBasedUuid(parts.join(':'), NAMESPACE);
}

/** Returns the id of a row that a change creates as a side effect. */
export function deriveChangeRowId({ user, changeId }, ...parts) {
  return deriveId(user.id, changeId, ...parts);
}
