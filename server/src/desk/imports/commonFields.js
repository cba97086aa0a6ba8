import { createBooleanParser, createCodeParser } from '../files/values.js';

export const MAX_CODE_LENGTH = 100;
export const MAX_NAME_LENGTH = 500;

export const SKU_FIELD = {
  name: 'sku',
  headings: [
    'SKU',
    'Stock Code',
    'Item Code',
    'Product Code',
    'Part Number',
    'Item Number',
    'Internal Reference',
    'Part Code',
    'SKU Code',
    'Item SKU',
    'Product SKU',
    'Stock Number',
    'Product Number',
    'Default Code',
    'Code',
  ],
  required: true,
  isKey: true,
  parse: createCodeParser(MAX_CODE_LENGTH),
};

export const BARCODE_HEADINGS = [
  'Barcode',
  'Barcode Number',
  'Product Barcode',
  'EAN',
  'EAN13',
  'GTIN',
  'UPC',
];

export const REGISTRATION_HEADINGS = [
  'Reg',
  'Registration',
  'Reg Number',
  'Registration Number',
  'Van Reg',
  'Van Registration',
  'Vehicle Reg',
  'Vehicle Registration',
  'Number Plate',
  'VRM',
];

export const VAN_FIELD = {
  name: 'van',
  headings: ['Van', ...REGISTRATION_HEADINGS, 'Vehicle'],
  parse: createCodeParser(MAX_CODE_LENGTH),
};

export const ACTIVE_FIELD = {
  name: 'active',
  headings: ['Active', 'Is Active'],
  parse: createBooleanParser({
    trueWords: ['active', 'current', 'live'],
    falseWords: ['inactive', 'archived', 'retired', 'discontinued', 'obsolete'],
  }),
};
