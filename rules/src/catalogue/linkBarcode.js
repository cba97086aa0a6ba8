import { z } from 'zod';
import { refuseConflict, refuseNotFound } from '../commands/Refusal.js';
import { describeItemQuantity } from '../commands/descriptions.js';
import { createTextSchema, itemIdSchema } from '../commands/fields.js';
import { requireRow } from '../commands/guards.js';
import {
  positiveQuantitySchema,
  requireQuantityFitsUnit,
} from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import {
  findBarcodeMatches,
  listBarcodeQueries,
  normalizeBarcode,
} from './barcodes.js';

const MISSING_BARCODE_MESSAGE = 'Scan the barcode.';

const barcodeSchema = createTextSchema({
  min: 1,
  max: 200,
  label: 'The barcode',
  missingMessage: MISSING_BARCODE_MESSAGE,
}).refine(code => normalizeBarcode(code) !== '', MISSING_BARCODE_MESSAGE);

function listBarcodeOrderingKeys(_rows, { barcode }) {
  return [`barcode:${normalizeBarcode(barcode)}`];
}

export const linkBarcode = {
  route: { method: 'POST', path: '/barcodes' },
  table: 'itemBarcodes',
  roles: AREA_ROLES.counts,
  schema: z.object({
    barcode: barcodeSchema,
    itemId: itemIdSchema,
    packSize: positiveQuantitySchema.default(1),
  }),

  listQueries(_rows, { barcode, itemId }) {
    return [queryByIds('items', itemId), ...listBarcodeQueries(barcode)];
  },

  applyRule(rows, { barcode, itemId, packSize }) {
    requireQuantityFitsUnit(
      'packSize',
      packSize,
      requireRow(rows, 'items', itemId),
    );
    if (
      findBarcodeMatches(rows, barcode).some(match => match.itemId !== itemId)
    ) {
      refuseConflict(
        'barcode_in_use',
        'This barcode already belongs to another item.',
        'barcode',
      );
    }
    const link = { barcode: normalizeBarcode(barcode), itemId, packSize };
    rows.put('itemBarcodes', link);
    return link;
  },

  listOrderingKeys: listBarcodeOrderingKeys,

  describeChange(rows, { barcode, itemId, packSize }) {
    return `Link barcode ${barcode} to ${describeItemQuantity(rows.get('items', itemId), packSize)}`;
  },
};

export function canLinkBarcodes(user) {
  return linkBarcode.roles.includes(user.role);
}

export const unlinkBarcode = {
  route: { method: 'POST', path: '/barcodes/unlink' },
  table: 'itemBarcodes',
  roles: AREA_ROLES.counts,
  schema: z.object({ barcode: barcodeSchema }),

  listQueries(_rows, { barcode }) {
    return listBarcodeQueries(barcode);
  },

  applyRule(rows, { barcode }) {
    const link =
      rows.get('itemBarcodes', normalizeBarcode(barcode)) ??
      refuseNotFound('That barcode is not linked to an item.');
    rows.remove('itemBarcodes', link);
    return link;
  },

  listOrderingKeys: listBarcodeOrderingKeys,

  describeChange(_rows, { barcode }) {
    return `Unlink barcode ${barcode}`;
  },
};
