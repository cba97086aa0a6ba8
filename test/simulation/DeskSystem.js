import { recordPostedCursor } from '../../server/src/desk/posting.js';
import { readCsvColumns } from '../../server/test/support/deskFirm.js';
import { toThousandths } from './PhysicalStock.js';
import { Tally } from './Tally.js';

const VAN_OPENING_QUANTITY = 4;
/** More rows than fit in one page of a pull. */
const LARGE_CATALOGUE_ITEM_COUNT = 5100;

/** The office's stock system: it trades at the shop, posts movements and imports. */
export class DeskSystem {
  shopThousandthsBySku = new Tally();
  vanOpeningLines = [];
  hasPosted = false;

  constructor({ firm, physicalStock }) {
    Object.assign(this, { firm, physicalStock });
  }

  /** A delivery, or with a negative `quantity`, a counter sale. */
  tradeAtShop(item, quantity) {
    this.shopThousandthsBySku.addCount(item.sku, toThousandths(quantity));
    this.physicalStock.addQuantity(this.firm.shop.id, item.id, quantity);
  }

  /** Puts stock in `van` that Brimful learns of only from a count or an import. */
  addVanOpeningStock(van, item) {
    this.physicalStock.addQuantity(van.id, item.id, VAN_OPENING_QUANTITY, {
      isUnrecorded: true,
    });
    this.vanOpeningLines.push(`${van.reg},${item.sku},${VAN_OPENING_QUANTITY}`);
  }

  async postMovements() {
    const { firm } = this;
    const { buffer, cursor } = await firm.exportFile('movements', {
      after: 'posted',
    });
    readCsvColumns(buffer.toString(), ['Location', 'SKU', 'Change'])
      .filter(([locationName]) => locationName === firm.shop.name)
      .forEach(([, sku, change]) =>
        this.shopThousandthsBySku.addCount(sku, toThousandths(Number(change))),
      );
    await recordPostedCursor(firm.pool, firm.company.id, { cursor });
    this.hasPosted = true;
  }

  importLevels() {
    const shopLines = Array.from(
      this.shopThousandthsBySku,
      ([sku, thousandths]) =>
        `${this.firm.shop.name},${sku},${thousandths / 1000}`,
    );
    return this.firm.importFile(
      'levels',
      ['Location,SKU,Quantity', ...shopLines, ...this.vanOpeningLines],
      { decimalMark: '.' },
    );
  }

  /** The desk edits the list lines of `otherItem`, and phones those of the rest. */
  importVanList(van, fullQuantity) {
    return this.firm.importFile('van-lists', [
      'Van,SKU,Full Quantity',
      `${van.reg},${this.firm.otherItem.sku},${fullQuantity}`,
    ]);
  }

  importRole({ email }, role) {
    return this.firm.importFile('users', ['Email,Role', `${email},${role}`]);
  }

  importLargeCatalogue() {
    const lines = Array.from(
      { length: LARGE_CATALOGUE_ITEM_COUNT },
      (_value, index) => `FIT-${index},Fitting ${index}`,
    );
    return this.firm.importFile('items', ['SKU,Name', ...lines]);
  }
}
