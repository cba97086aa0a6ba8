import { randomUUID } from 'node:crypto';
import { RowOverlay, changeLevel, getLevelQuantity } from '@brimful/rules';
import { getCountEditor } from '../../src/store/counts/countEditors.js';
import { SECOND_MS, SyncScenario } from './SyncScenario.js';

/** An open take of a shop that holds 20 of one item, on the phones of stores and a colleague. */
export class CountScenario extends SyncScenario {
  stockTakeId = randomUUID();
  itemId = this.firm.item.id;

  async startTake() {
    const { firm, stockTakeId } = this;
    await this.importLevel(20);
    this.phone = await this.launchPhone({ user: firm.stores });
    await this.phone.saveChanges({
      command: 'startStockTake',
      args: { id: stockTakeId, locationId: firm.shop.id },
    });
    this.colleaguePhone = await this.launchPhone({ user: firm.manager });
  }

  getEditor() {
    return getCountEditor(this.phone.engine, this.stockTakeId);
  }

  async importLevel(setTo) {
    await this.clock.advanceTime(SECOND_MS);
    const rows = new RowOverlay(this.server.rows);
    changeLevel(rows, {
      locationId: this.firm.shop.id,
      itemId: this.itemId,
      setTo,
      reason: 'import',
      userId: null,
      at: this.clock.getNow(),
      sourceId: randomUUID(),
    });
    this.server.writeDiff(rows.toDiff());
    await this.clock.advanceTime(SECOND_MS);
  }

  /** Saves a change on the colleague's phone, and pulls it to `phone`. */
  async saveColleagueChange({ command, args }) {
    await this.clock.advanceTime(SECOND_MS);
    await this.phone.syncNow();
    await this.colleaguePhone.syncNow();
    await this.colleaguePhone.saveChanges({ command, args });
    await this.clock.advanceTime(SECOND_MS);
    await this.phone.syncNow();
  }

  saveColleagueCount(counted) {
    const { stockTakeId, itemId } = this;
    return this.saveColleagueChange({
      command: 'saveCount',
      args: { id: randomUUID(), stockTakeId, itemId, counted },
    });
  }

  loadFromShop(qty) {
    const fromLocationId = this.firm.shop.id;
    return this.saveColleagueChange(
      this.buildVanEvent({ kind: 'load', qty, fromLocationId }),
    );
  }

  completeTake() {
    return this.saveColleagueChange({
      command: 'completeStockTake',
      args: { id: this.stockTakeId, confirmedUncounted: [this.itemId] },
    });
  }

  /** Resolves to the figures on the server's line, oldest first. */
  async fetchFigures() {
    await this.phone.syncNow();
    const { stockTakeId, itemId } = this;
    const line = this.server.rows.get('countLines', { stockTakeId, itemId });
    return line?.counts.map(count => count.counted) ?? [];
  }

  getShopLevel() {
    return getLevelQuantity(this.server.rows, this.firm.shop.id, this.itemId);
  }
}
