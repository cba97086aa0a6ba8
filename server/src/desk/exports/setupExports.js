import { LATEST_CURSOR_SQL } from '../posting.js';
import {
  ITEM_COLUMNS,
  defineDate,
  defineFlag,
  defineLongText,
  defineNumber,
  defineText,
  joinById,
} from './columns.js';

const [SKU_COLUMN, ...ITEM_DETAIL_COLUMNS] = ITEM_COLUMNS;

/** The kinds that can also be imported. */
export const SETUP_EXPORTS = {
  locations: {
    table: 'locations',
    columns: [
      defineText('Name', 'name'),
      defineText('Kind', 'kind'),
      defineFlag('Active', 'active'),
    ],
    condition: `kind <> 'van'`,
    orderBy: 'name',
  },

  items: {
    table: 'items',
    columns: [
      ...ITEM_COLUMNS,
      defineText('Barcode', 'barcode'),
      defineFlag('Active', 'active'),
    ],
    orderBy: 'sku',
  },

  vans: {
    table: 'vans',
    columns: [
      defineText('Reg', 'reg'),
      defineFlag('Loading Enabled', 'loading_enabled'),
      defineFlag('Active', 'active'),
    ],
    orderBy: 'reg',
  },

  'van-lists': {
    table: 'van_list_items',
    columns: [
      defineText('Van', 'vans.reg'),
      SKU_COLUMN,
      defineNumber('Full Quantity', 'full_qty'),
      ...ITEM_DETAIL_COLUMNS,
    ],
    joins: [joinById('vans', 'van_id'), joinById('items', 'item_id')],
    orderBy: 'vans.reg, items.sku',
  },

  levels: {
    table: 'stock_levels',
    columns: [
      defineText('Location', 'locations.name'),
      SKU_COLUMN,
      defineNumber('Quantity', 'quantity'),
      ...ITEM_DETAIL_COLUMNS,
      defineNumber('As At Movement', 'latest.cursor'),
    ],
    joins: [
      joinById('locations', 'location_id'),
      joinById('items', 'item_id'),
      `CROSS JOIN (${LATEST_CURSOR_SQL}) AS latest`,
    ],
    orderBy: 'locations.name, items.sku',
  },

  users: {
    table: 'users',
    columns: [
      defineLongText('Email', 'email'),
      defineText('Name', 'display_name'),
      defineText('Role', 'role'),
      defineText('Van', 'vans.reg'),
      defineFlag('Active', 'users.active'),
    ],
    joins: [joinById('vans', 'van_id')],
    orderBy: 'email',
  },

  tools: {
    table: 'tools',
    columns: [
      defineText('Asset Tag', 'asset_tag'),
      defineLongText('Name', 'name'),
      defineDate('Due Date', 'due_date'),
      defineFlag('Active', 'tools.active'),
      defineText('Status', `replace(status, '_', ' ')`),
      defineText('Held By', 'users.display_name'),
      defineLongText('Fault', 'fault'),
      defineLongText('Flag', 'attention_note'),
    ],
    joins: [joinById('users', 'holder_id')],
    orderBy: 'asset_tag',
  },

  barcodes: {
    table: 'item_barcodes',
    columns: [
      defineText('Barcode', 'item_barcodes.barcode'),
      SKU_COLUMN,
      defineNumber('Pack Size', 'pack_size'),
      ...ITEM_DETAIL_COLUMNS,
    ],
    joins: [joinById('items', 'item_id')],
    orderBy: 'items.sku, item_barcodes.barcode',
  },
};
