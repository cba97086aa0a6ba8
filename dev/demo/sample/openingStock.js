import { changeLevel, setFullQuantity } from '@brimful/rules';
import {
  SHOP_PRODUCTS,
  YARD_PRODUCTS,
  createInStoreBarcode,
  listProductVariants,
} from './products.js';

const FIRST_ITEM_SERIAL_NUMBER = 4180000101;
const FIRST_PACK_SERIAL_NUMBER = 4180009001;

// Van lists map a SKU to its full level.
const COMMON_VAN_LIST = {
  'CEL-15': 25,
  'CEL-22': 12,
  'CTE-15': 10,
  'CCP-15': 20,
  'BCP-15': 6,
  'OLV-15': 20,
  'PSE-15': 4,
  'CLP-15': 30,
  'CUT-15': 12,
  'ISO-15': 6,
  'PTFE-01': 5,
  'SOL-250': 2,
};
const BATHROOM_VAN_LIST = {
  'FLX-1512': 8,
  'FBW-12': 20,
  'FVB-12': 3,
  'DFV-01': 2,
  'BTR-32': 3,
  'SIW-310': 4,
};
const RADIATOR_VAN_LIST = { 'TRV-15': 5, 'LSV-15': 5, 'INH-500': 4 };
const BOILER_VAN_LIST = {
  'CTE-22': 8,
  'CUT-22': 9,
  'MAG-22': 2,
  'ZON-22': 2,
  'AAV-15': 3,
  'FLP-15': 2,
};

const VAN_LISTS = {
  plumbing: { ...COMMON_VAN_LIST, ...BATHROOM_VAN_LIST, ...RADIATOR_VAN_LIST },
  heating: { ...COMMON_VAN_LIST, ...RADIATOR_VAN_LIST, ...BOILER_VAN_LIST },
  callout: { ...COMMON_VAN_LIST, ...BATHROOM_VAN_LIST },
};

const PACK_SIZES_BY_SKU = { 'CEL-15': 25, 'ISO-15': 10, 'CLP-15': 100 };

// The first pattern that matches an item's name gives its opening quantity.
const OPENING_QUANTITY_RANGES = [
  {
    pattern: /Boiler|Indirect Cylinder|Panel Radiator|Towel Rail/,
    min: 2,
    max: 6,
  },
  { pattern: /Vessel|Pump|Mixer|Pillar|Immersion/, min: 0, max: 5 },
  { pattern: /Clip|Olive|Washer|Insert|Copper Tube/, min: 120, max: 300 },
  { pattern: /End Feed|Solder Ring/, min: 70, max: 180 },
  { pattern: /./, min: 14, max: 48 },
];

function importLevel(builder, level) {
  changeLevel(builder.rows, {
    ...level,
    reason: 'import',
    userId: null,
    at: builder.setupTime,
  });
}

function addCatalogue(builder, { shop, yard }, importId) {
  const listVariantsAt = (products, location) =>
    products.flatMap(listProductVariants).map(fields => ({ fields, location }));
  const variants = [
    ...listVariantsAt(SHOP_PRODUCTS, shop),
    ...listVariantsAt(YARD_PRODUCTS, yard),
  ];

  variants.forEach(({ fields, location }, index) => {
    const item = builder.addRow('items', {
      ...fields,
      barcode: createInStoreBarcode(FIRST_ITEM_SERIAL_NUMBER + index),
      active: true,
    });
    const { min, max } = OPENING_QUANTITY_RANGES.find(({ pattern }) =>
      pattern.test(item.name),
    );
    importLevel(builder, {
      locationId: location.id,
      itemId: item.id,
      setTo: builder.random.pickInteger(min, max),
      sourceId: importId,
    });
  });
}

function fillVans(builder, { vans }, importId) {
  for (const [vanKey, vanList] of Object.entries(VAN_LISTS)) {
    const vanId = vans[vanKey].id;
    for (const [sku, fullQty] of Object.entries(vanList)) {
      const itemId = builder.getItemId(sku);
      importLevel(builder, {
        locationId: vanId,
        itemId,
        setTo: fullQty,
        sourceId: importId,
      });
      setFullQuantity(builder.rows, {
        vanId,
        itemId,
        fullQty,
        now: builder.setupTime,
        causeId: importId,
      });
    }
  }
}

function schedulePackBarcodes(builder, { users }) {
  Object.entries(PACK_SIZES_BY_SKU).forEach(([sku, packSize], index) =>
    builder.scheduleChange([9, '10:15'], users.stores, 'linkBarcode', {
      barcode: createInStoreBarcode(FIRST_PACK_SERIAL_NUMBER + index),
      itemId: builder.getItemId(sku),
      packSize,
    }),
  );
}

/** Adds the catalogue, its barcodes, the opening levels and full van boxes. */
export function addOpeningStock(builder, organisation) {
  const importId = builder.random.createUuid();
  addCatalogue(builder, organisation, importId);
  fillVans(builder, organisation, importId);
  schedulePackBarcodes(builder, organisation);
}
