import { SearchIndex } from './SearchIndex.js';

/** Returns an empty index that finds tools by name and asset tag. */
export function createToolSearch() {
  return new SearchIndex({ codeField: 'assetTag' });
}
