import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  RowStore,
  TABLES,
  applyDiff,
  changeLevel,
  getLevelQuantity,
  getOrderPosition,
  getRowKey,
  loadAndRunChange,
  runChange,
  setFullQuantity,
  summarizeChange,
} from '../../src/index.js';

const SETUP_TIME = '2027-01-04T06:00:00.000Z';
const SERVER_TIME = '2027-01-06T12:00:00.000Z';

/** Returns that time of day on Monday 4 January 2027, in UTC. */
export function toMondayTime(hoursAndMinutes) {
  return `2027-01-04T${hoursAndMinutes}:00.000Z`;
}

function indexDiff(diff = {}) {
  return Object.values(diff).map(
    tables =>
      new Map(
        Object.entries(tables).flatMap(([table, rows]) =>
          rows.map(row => [`${table}:${getRowKey(table, row)}`, row]),
        ),
      ),
  );
}

function assertRowsMatchTables({ upserts }) {
  for (const [table, rows] of Object.entries(upserts)) {
    const { fields } = TABLES[table];
    for (const row of rows) {
      assert.deepEqual(Object.keys(row).sort(), Object.keys(fields).sort());
      for (const [field, type] of Object.entries(fields)) {
        const isValid =
          row[field] !== undefined &&
          (row[field] !== null || type.endsWith('?'));
        assert.ok(
          isValid,
          `${table}.${field} is ${row[field]}, expected ${type}`,
        );
      }
    }
  }
}

/** A small company in memory, with a method for each common change. */
export class TestFirm {
  rows = new RowStore();
  clockMs = Date.parse(toMondayTime('07:00'));

  company = this.addRow('companies', {
    name: 'Test Plumbing',
    timeZone: 'Europe/London',
  });
  shop = this.addRow('locations', { name: 'Shop', kind: 'shop', active: true });
  van = this.addVan('AB12 CDE');
  otherVan = this.addVan('FG34 HIJ');
  engineer = this.addUser('engineer');
  otherEngineer = this.addUser('engineer');
  stores = this.addUser('stores');
  manager = this.addUser('manager');
  item = this.addItem('15mm Elbow');

  addRow(table, fields) {
    const row = { id: randomUUID(), ...fields };
    this.rows.put(table, row);
    return row;
  }

  addVan(reg) {
    const { id } = this.addRow('locations', {
      name: reg,
      kind: 'van',
      active: true,
    });
    return this.addRow('vans', {
      id,
      reg,
      locationId: id,
      loadingEnabled: true,
      active: true,
    });
  }

  addUser(role) {
    return this.addRow('users', {
      displayName: role,
      role,
      vanId: null,
      temporaryVanId: null,
      temporaryVanDate: null,
      active: true,
    });
  }

  addItem(name, fields) {
    return this.addRow('items', {
      sku: name,
      name,
      unit: 'each',
      barcode: null,
      active: true,
      ...fields,
    });
  }

  importLevel(location, setTo, { item = this.item, at = SETUP_TIME } = {}) {
    changeLevel(this.rows, {
      locationId: location.id,
      itemId: item.id,
      setTo,
      reason: 'import',
      userId: null,
      at,
      sourceId: randomUUID(),
    });
  }

  stockVan(quantity, fullQty, item = this.item) {
    this.importLevel(this.van, quantity, { item });
    setFullQuantity(this.rows, {
      vanId: this.van.id,
      itemId: item.id,
      fullQty,
      now: SETUP_TIME,
      causeId: randomUUID(),
    });
  }

  /**
   * Runs a change on all rows, as a phone does, and on only the rows that it
   * lists, as the server does. The two outcomes must agree.
   */
  async tryChange(command, args, { user = this.manager, at } = {}) {
    this.clockMs += 1000;
    const change = {
      id: randomUUID(),
      command,
      args,
      at: at ?? new Date(this.clockMs).toISOString(),
    };
    const session = { user, company: this.company, now: SERVER_TIME };
    const outcome = runChange(this.rows, change, session);
    const fetchRows = async queries =>
      queries.map(query => this.rows.select(query));
    const serverOutcome = await loadAndRunChange(fetchRows, change, session);
    assert.deepEqual(serverOutcome.problem, outcome.problem);
    assert.deepEqual(indexDiff(serverOutcome.diff), indexDiff(outcome.diff));
    if (outcome.problem) {
      return outcome;
    }
    assertRowsMatchTables(outcome.diff);
    const summary = summarizeChange(this.rows, change);
    applyDiff(this.rows, outcome.diff);
    return { ...outcome, ...summary };
  }

  /** Resolves to the change's result, or rejects with its problem's fields. */
  async saveChange(command, args, options) {
    const { result, problem } = await this.tryChange(command, args, options);
    if (problem) {
      throw Object.assign(
        new Error(`${command} refused: ${problem.detail}`),
        problem,
      );
    }
    return result;
  }

  recordEvent(
    kind,
    qty,
    { user = this.engineer, at, item = this.item, ...fields } = {},
  ) {
    const args = {
      id: randomUUID(),
      vanId: this.van.id,
      itemId: item.id,
      kind,
      qty,
      ...fields,
    };
    return this.saveChange('recordVanEvent', args, { user, at });
  }

  recordUse(qty, options) {
    return this.recordEvent('use', qty, { jobRef: 'J-1042', ...options });
  }

  recordLoad(qty, options) {
    return this.recordEvent('load', qty, options);
  }

  loadFromShop(qty, options) {
    return this.recordLoad(qty, { fromLocationId: this.shop.id, ...options });
  }

  correctEvent(event, fields, options) {
    return this.saveChange(
      'correctVanEvent',
      { id: randomUUID(), eventId: event.id, ...fields },
      options,
    );
  }

  markOrdered(qtyOrdered, options) {
    return this.saveChange(
      'markReorderOrdered',
      { id: this.getOpenReorder().id, status: 'ordered', qtyOrdered },
      options,
    );
  }

  startTake(location, { user, at, ...fields } = {}) {
    return this.saveChange(
      'startStockTake',
      { id: randomUUID(), locationId: location.id, ...fields },
      { user, at },
    );
  }

  saveCount(take, counted, { user, at, item = this.item, ...fields } = {}) {
    const args = {
      id: randomUUID(),
      stockTakeId: take.id,
      itemId: item.id,
      counted,
      ...fields,
    };
    return this.saveChange('saveCount', args, { user, at });
  }

  completeTake(take, uncountedItems = [], options) {
    const confirmedUncounted = uncountedItems.map(item => item.id);
    return this.saveChange(
      'completeStockTake',
      { id: take.id, confirmedUncounted },
      options,
    );
  }

  getLevel(location, item = this.item) {
    return getLevelQuantity(this.rows, location.id, item.id);
  }

  getLine(take, item = this.item) {
    return this.rows.get('countLines', {
      stockTakeId: take.id,
      itemId: item.id,
    });
  }

  getJobTotal(jobKey = 'J-1042') {
    return this.rows.get('jobs', jobKey)?.parts[0].qty ?? 0;
  }

  getOpenReorder() {
    return this.rows.select({
      table: 'reorders',
      where: { vanId: this.van.id, status: 'open' },
    })[0];
  }

  getReorderFigures() {
    const entry = this.getOpenReorder();
    return { needed: entry.qtyNeeded, ...getOrderPosition(this.rows, entry) };
  }
}
