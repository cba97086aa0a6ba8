import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { sumQuantities } from '@brimful/rules';
import fc from 'fast-check';
import { recordPostedCursor } from '../../src/desk/posting.js';
import { createTestDatabase } from '../support/database.js';
import { createDeskFirm, listCellPositions } from '../support/deskFirm.js';

const AN_HOUR_AGO = new Date(Date.now() - 3_600_000).toISOString();

let database;
let firm;

before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());
beforeEach(async () => {
  firm = await createDeskFirm(database.pool);
});

function importLevels(...lines) {
  return firm.importFile('levels', ['Location,SKU,Quantity', ...lines]);
}

function postCursor(cursor, rewind) {
  return recordPostedCursor(database.pool, firm.company.id, { cursor, rewind });
}

async function postEverything() {
  const { cursor } = await firm.exportFile('movements');
  return postCursor(cursor);
}

test('a blank quantity leaves its level alone', async () => {
  await importLevels('Shop,ELB-15,', 'Shop,TEE-22,14');
  assert.equal(await firm.fetchLevel(firm.shop), 50);
});

test('a negative figure is 0, and is reported', async () => {
  const { warnings } = await importLevels('Shop,ELB-15,-2');
  assert.equal(await firm.fetchLevel(firm.shop), 0);
  assert.match(warnings[0].message, /negative at the desk/);
});

for (const figure of ['2.5', '100000']) {
  test(`${figure} of a whole-number item is reported and does not block the rest`, async () => {
    const { warnings } = await importLevels(
      `Shop,ELB-15,${figure}`,
      'Shop,TEE-22,"1,500"',
    );
    assert.deepEqual(listCellPositions(warnings), [[2, 'Quantity']]);
    assert.equal(await firm.fetchLevel(firm.shop), 50);
    assert.equal(await firm.fetchLevel(firm.shop, firm.otherItem), 1500);
  });
}

test("a report's title, blank and total rows are passed over", async () => {
  await firm.importFile(
    'levels',
    [
      'Valuation',
      '',
      'ITEM CODE ;Qty In Stock',
      'pipe-15 ;12,25',
      '',
      'ELB-15;8',
      ';20,25',
    ],
    { location: 'yard' },
  );
  const levels = await firm.fetchRows('stockLevels', {
    locationId: firm.yard.id,
  });
  assert.deepEqual(levels.map(level => level.quantity).sort(), [12.25, 8]);
});

test('with the location option, a Location column of bins is ignored', async () => {
  await firm.importFile('levels', ['SKU,Location,Quantity', 'ELB-15,B4,9'], {
    location: 'Yard',
  });
  assert.equal(await firm.fetchLevel(firm.yard), 9);
});

test("the location option does not take another location's rows", async () => {
  const { problems } = await firm.captureRefusal(
    'levels',
    ['SKU,Location,Quantity', 'ELB-15,Shop,9'],
    { location: 'Yard' },
  );
  assert.deepEqual(listCellPositions(problems), [[2, 'Location']]);
});

test('unknown locations and items are refused', async () => {
  const { problems } = await firm.captureRefusal('levels', [
    'Location,SKU,Quantity',
    'Attic,ELB-15,1',
    'Shop,NOPE,1',
  ]);
  assert.deepEqual(listCellPositions(problems), [
    [2, 'Location'],
    [3, 'SKU'],
  ]);
});

test('a van level that has never moved is set, and reordered', async () => {
  await importLevels('ab12cde,ELB-15,1');
  assert.equal((await firm.fetchRow('reorders')).qtyNeeded, 5);
});

test('an old file does not undo a load into a van', async () => {
  await importLevels('AB12 CDE,ELB-15,1');
  await firm.recordVanEvent('load', 5);
  await importLevels('AB12 CDE,ELB-15,1');
  assert.equal(await firm.fetchLevel(firm.van), 6);
});

test('unposted movements are added to the desk figure', async () => {
  await postCursor(0);
  await firm.loadFromShop(5);
  await importLevels('Shop,ELB-15,50');
  assert.equal(await firm.fetchLevel(firm.shop), 45);
});

test('posted movements are not added again', async () => {
  await firm.loadFromShop(5);
  await postEverything();
  await importLevels('Shop,ELB-15,45');
  assert.equal(await firm.fetchLevel(firm.shop), 45);
});

test('with a cursor, a load made before an import and synced after it still counts', async () => {
  await postCursor(0);
  await importLevels('Shop,ELB-15,40');
  await firm.loadFromShop(5, { at: AN_HOUR_AGO });
  assert.equal(await firm.fetchLevel(firm.shop), 35);
});

test('without a cursor, the desk figure overrides an earlier load that syncs later', async () => {
  await importLevels('Shop,ELB-15,40');
  await firm.loadFromShop(5, { at: AN_HOUR_AGO });
  assert.equal(await firm.fetchLevel(firm.shop), 40);
});

test('without a cursor, the desk figure stands and replaced movements are listed', async () => {
  await firm.loadFromShop(5);
  const { warnings } = await importLevels('Shop,TEE-22,19', 'Shop,ELB-15,50');
  assert.equal(await firm.fetchLevel(firm.shop), 50);
  assert.deepEqual(listCellPositions(warnings), [[3, 'Quantity']]);
});

test("an import's movements and their balancing are not sent to the desk", async () => {
  await importLevels('Shop,ELB-15,40');
  await firm.loadFromShop(5, { at: AN_HOUR_AGO });
  assert.deepEqual(await firm.exportColumns('movements', ['Reason']), [
    ['load'],
    ['load'],
  ]);
});

test('an export imports unchanged after later movements and posting', async () => {
  await postCursor(0);
  await firm.loadFromShop(5);
  const { buffer } = await firm.exportFile('levels');
  await firm.loadFromShop(3);
  await postEverything();

  const { changed, warnings } = await firm.importFile('levels', buffer);

  assert.deepEqual({ changed, warnings }, { changed: 0, warnings: [] });
});

test("another company's movement is not a cursor", async () => {
  const otherFirm = await createDeskFirm(database.pool);
  await otherFirm.loadFromShop(1);
  const { cursor } = await otherFirm.exportFile('movements');
  await assert.rejects(postCursor(cursor), { status: 422 });
});

test('the cursor goes back only with rewind', async () => {
  await firm.loadFromShop(1);
  await postEverything();
  await assert.rejects(postCursor(0), { code: 'cursor_behind' });
  assert.deepEqual(await postCursor(0, true), { cursor: 0, unpostedCount: 2 });
});

/** Simulates a desk system that sells from the shop and posts our movements. */
async function runDeskSteps(steps) {
  const desk = { quantity: 50, trueQuantity: 50 };
  const actions = {
    recordSale(qty) {
      desk.quantity -= qty;
      desk.trueQuantity -= qty;
    },
    recordLoad(qty, at) {
      desk.trueQuantity -= qty;
      return firm.loadFromShop(qty, { at });
    },
    recordOfflineLoad: qty => actions.recordLoad(qty, AN_HOUR_AGO),
    async postMovements() {
      const rows = await firm.exportColumns(
        'movements',
        ['Location', 'Change'],
        { after: 'posted' },
      );
      const shopRows = rows.filter(([location]) => location === 'Shop');
      desk.quantity += sumQuantities(
        shopRows.map(([, change]) => Number(change)),
      );
      await postEverything();
    },
    sendLevels: () => importLevels(`Shop,ELB-15,${desk.quantity}`),
  };
  await postCursor(0);
  for (const [action, qty] of steps) {
    await actions[action](qty);
  }
  await actions.sendLevels();
  return desk.trueQuantity;
}

test('after any order of sales, loads, posting and imports, the level is the true one', async () => {
  const action = fc.constantFrom(
    'recordSale',
    'recordLoad',
    'recordOfflineLoad',
    'postMovements',
    'sendLevels',
  );
  const step = fc.tuple(action, fc.integer({ min: 1, max: 4 }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 12 }),
      async steps => {
        firm = await createDeskFirm(database.pool);
        const expected = await runDeskSteps(steps);
        assert.equal(await firm.fetchLevel(firm.shop), expected);
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});
