import { SearchIndex } from './SearchIndex.js';

/** Returns an empty index that finds items by name, SKU and barcode. */
export function createItemSearch() {
  return new SearchIndex({ codeField: 'sku' });
}
