import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestDatabase } from '../support/database.js';
import { createDeskFirm, listCellPositions } from '../support/deskFirm.js';

let database;
let firm;

before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());
beforeEach(async () => {
  firm = await createDeskFirm(database.pool);
});

function importVanList(line) {
  return firm.importFile('van-lists', ['Van,SKU,Full Quantity', line]);
}

function retireVan() {
  return firm.importFile('vans', ['Reg,Active', 'AB12CDE,no']);
}

test('a new van gets a location with its id and reg', async () => {
  await firm.importFile('vans', ['Registration No.', 'KL56 MNO']);
  const { id } = await firm.fetchRow('vans', { reg: 'KL56 MNO' });
  assert.deepEqual(await firm.fetchRow('locations', { id }), {
    id,
    name: 'KL56 MNO',
    kind: 'van',
    active: true,
  });
});

test('a van cannot take the name of a yard', async () => {
  const { problems } = await firm.captureRefusal('vans', ['Reg', 'YARD']);
  assert.match(problems[0].message, /already the name of a yard/);
});

test('a location cannot take the name of a van', async () => {
  const { problems } = await firm.captureRefusal('locations', [
    'Name,Kind',
    'AB12 CDE,shop',
  ]);
  assert.match(problems[0].message, /already the name of a van/);
});

test('raising a full quantity opens a reorder', async () => {
  await importVanList('AB12 CDE,ELB-15,10');
  assert.equal((await firm.fetchRow('reorders')).qtyNeeded, 4);
});

test('a full quantity of 0 takes the item off the list', async () => {
  await importVanList('AB12 CDE,ELB-15,0');
  assert.deepEqual(await firm.fetchRows('vanListItems'), []);
});

test('a fractional full quantity of a whole-number item is refused', async () => {
  const { problems } = await firm.captureRefusal('van-lists', [
    'Van,SKU,Full Qty',
    'AB12 CDE,ELB-15,1.5',
  ]);
  assert.deepEqual(listCellPositions(problems), [[2, 'Full Qty']]);
});

test('retiring a van retires its location', async () => {
  await retireVan();
  assert.equal(
    (await firm.fetchRow('locations', { id: firm.van.id })).active,
    false,
  );
});

test('retiring a van unassigns its driver, and says so', async () => {
  const { warnings } = await retireVan();
  assert.equal(
    (await firm.fetchRow('users', { id: firm.engineer.id })).vanId,
    null,
  );
  assert.ok(
    warnings.some(
      ({ message }) => message === 'Eve Engineer no longer has a van.',
    ),
  );
});

test('emptying a retired van leaves no reorder', async () => {
  await firm.recordVanEvent('use', 1, { jobRef: 'J-1' });
  await retireVan();
  await firm.recordVanEvent('return', 5, { toLocationId: firm.shop.id });
  assert.deepEqual(await firm.fetchRows('reorders'), []);
});

test('an old van list does not restock a retired van', async () => {
  await retireVan();
  await importVanList('AB12 CDE,ELB-15,10');
  assert.deepEqual(await firm.fetchRows('vanListItems'), []);
});

test("importing a tool's due date keeps its loan", async () => {
  const loan = await firm.saveChange(firm.engineer, 'bookToolOut', {
    toolId: firm.tool.id,
  });
  await firm.importFile('tools', ['Asset No,PAT Due', 't-001,03/04/2027']);
  const { dueDate, loanId } = await firm.fetchRow('tools', {
    id: firm.tool.id,
  });
  assert.deepEqual(
    { dueDate, loanId },
    { dueDate: '2027-04-03', loanId: loan.id },
  );
});

test('retiring a tool that is out names its holder', async () => {
  await firm.saveChange(firm.engineer, 'bookToolOut', { toolId: firm.tool.id });
  const { warnings } = await firm.importFile('tools', [
    'Asset Tag,Active',
    'T-001,no',
  ]);
  assert.match(warnings[0].message, /Eve Engineer has it/);
});

test('an asset tag that lost its zeros does not make a second tool', async () => {
  await firm.importFile('tools', ['Asset Tag,Name', '0042,Core Drill']);
  const { problems } = await firm.captureRefusal('tools', [
    'Asset Tag,Name',
    '42,Core Drill',
  ]);
  assert.match(problems[0].message, /42 looks like 0042/);
});
