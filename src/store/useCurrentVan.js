import { getCurrentVan } from '@brimful/rules';
import { useCurrentUser, useRows } from './useRows.js';
import { useToday } from './useToday.js';

/** Returns the van that the signed-in user drives today, or undefined. */
export function useCurrentVan() {
  return useRows(getCurrentVan, useCurrentUser(), useToday());
}
