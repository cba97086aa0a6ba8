import { barcodesImport } from './kinds/barcodes.js';
import { itemsImport } from './kinds/items.js';
import { levelsImport } from './kinds/levels.js';
import { locationsImport } from './kinds/locations.js';
import { toolsImport } from './kinds/tools.js';
import { usersImport } from './kinds/users.js';
import { vanListsImport } from './kinds/vanLists.js';
import { vansImport } from './kinds/vans.js';

/**
 * Each kind has `listFields(options)` and `applyRecords(records, context)`.
 * A kind refers only to those listed before it.
 */
export const IMPORT_KINDS = {
  locations: locationsImport,
  items: itemsImport,
  vans: vansImport,
  'van-lists': vanListsImport,
  levels: levelsImport,
  users: usersImport,
  tools: toolsImport,
  barcodes: barcodesImport,
};
