import { randomUUID } from 'node:crypto';
import { NEW_TOOL_FIELDS, getLevelQuantity } from '@brimful/rules';
import { TestFirm, toMondayTime } from '../../rules/test/support/TestFirm.js';
import { FakeClock } from './FakeClock.js';
import { InMemoryServer } from './InMemoryServer.js';
import { TestPhone } from './TestPhone.js';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** A small firm on an in-memory server, at 08:00 on Monday 4 January 2027. */
export class SyncScenario {
  clock = new FakeClock(toMondayTime('08:00'));
  firm = new TestFirm();
  tool = this.firm.addRow('tools', {
    name: 'Combi Drill',
    assetTag: 'T-001',
    ...NEW_TOOL_FIELDS,
  });

  constructor({ boxQuantity = 6, extraItemCount = 0, pageSize } = {}) {
    const { clock, firm } = this;
    firm.stockVan(boxQuantity, boxQuantity);
    for (let index = 0; index < extraItemCount; index += 1) {
      firm.importLevel(firm.shop, 10, {
        item: firm.addItem(`Fitting ${index}`),
      });
    }
    this.server = new InMemoryServer({
      rows: firm.rows,
      getNow: clock.getNow,
      pageSize,
    });
  }

  /** Returns a phone that has not been launched. */
  createPhone({ user = this.firm.engineer, ...options } = {}) {
    return new TestPhone({
      api: this.server.createApi(user.id),
      userId: user.id,
      clock: this.clock,
      ...options,
    });
  }

  async launchPhone(options) {
    const phone = this.createPhone(options);
    await phone.launchApp();
    return phone;
  }

  /** Resolves to a phone that has synced once and then lost its connection. */
  async launchOfflinePhone(options) {
    const phone = await this.launchPhone(options);
    await phone.setConnected(false);
    return phone;
  }

  buildVanEvent(fields) {
    const { van, item } = this.firm;
    return {
      command: 'recordVanEvent',
      args: { id: randomUUID(), vanId: van.id, itemId: item.id, ...fields },
    };
  }

  buildUse(qty, jobRef = 'J-1042') {
    return this.buildVanEvent({ kind: 'use', qty, jobRef });
  }

  buildLoad(qty) {
    return this.buildVanEvent({ kind: 'load', qty });
  }

  buildStockRequest(fields) {
    return {
      command: 'raiseRequest',
      args: { id: randomUUID(), itemId: this.firm.item.id, qty: 1, ...fields },
    };
  }

  buildBookOut() {
    return {
      command: 'bookToolOut',
      args: { id: randomUUID(), toolId: this.tool.id },
    };
  }

  /** Returns what `phone` shows in the box, or without a phone, what the server holds. */
  getBoxQuantity(phone) {
    const rows = phone ? phone.engine.rows : this.server.rows;
    return getLevelQuantity(rows, this.firm.van.id, this.firm.item.id);
  }

  /** Returns a Set that collects every box quantity that `phone` shows from now on. */
  observeBoxQuantities(phone) {
    const quantities = new Set();
    phone.engine.store.subscribe(() =>
      quantities.add(this.getBoxQuantity(phone)),
    );
    return quantities;
  }

  listServerRows(table) {
    return this.server.rows.select({ table });
  }
}
