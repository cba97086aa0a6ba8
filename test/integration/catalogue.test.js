import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { selectFeedRows } from '@brimful/rules';
import { TestFirm } from '../../rules/test/support/TestFirm.js';
import {
  describeMovement,
  indexCauseReasons,
} from '../../src/screens/catalogue/describeMovement.js';
import { generateCatalogue } from '../../bench/generateCatalogue.js';
import { getWorkspaceSearch } from '../../src/store/WorkspaceSearch.js';
import {
  selectItemLevels,
  selectLevelSummary,
  selectMovementContext,
} from '../../src/store/selectors/catalogue.js';
import {
  createNameSorter,
  sortByName,
} from '../../src/utils/search/sortByName.js';
import { SyncScenario } from '../support/SyncScenario.js';

let firm;
beforeEach(() => {
  firm = new TestFirm();
});

describe('levels', () => {
  test('the user’s van is listed first, and other vans last', () => {
    const otherVan = firm.addVan('AA11 AAA');
    [otherVan, firm.shop, firm.van].forEach(location =>
      firm.importLevel(location, 1),
    );
    const levels = selectItemLevels(firm.rows, firm.item.id, firm.van.id);
    assert.deepEqual(
      levels.map(({ location }) => location.id),
      [firm.van.id, firm.shop.id, otherVan.id],
    );
  });

  test('a summary totals the shops apart from the yard', () => {
    firm.addRow('locations', { name: 'Back Yard', kind: 'yard', active: true });
    for (const name of ['North', 'South', 'West']) {
      const site = firm.addRow('locations', {
        name,
        kind: 'shop',
        active: true,
      });
      firm.importLevel(site, 4);
    }
    assert.deepEqual(selectLevelSummary(firm.rows, firm.item.id), [
      { label: 'Shops', quantity: 12 },
      { label: 'Yard', quantity: 0 },
    ]);
  });
});

describe('movements', () => {
  function listDescriptions(location) {
    const movements = selectFeedRows(firm.rows, {
      feed: 'itemMovements',
      id: firm.item.id,
      filterId: location.id,
    });
    const causeReasons = indexCauseReasons(movements);
    return movements.map(movement =>
      describeMovement(movement, {
        ...selectMovementContext(firm.rows, movement),
        causeReason: causeReasons.get(movement.sourceId),
      }),
    );
  }

  test('loading 5 from a shop that held 3 explains the adjustment', async () => {
    firm.importLevel(firm.shop, 3);
    await firm.loadFromShop(5);
    assert.deepEqual(listDescriptions(firm.shop), [
      {
        title: 'Adjustment',
        note: 'More was taken than the records showed, and a level can’t go below 0.',
      },
      { title: `Loaded into ${firm.van.reg}` },
      { title: 'Set to 3 from the desk system' },
    ]);
  });

  test('a use shows its corrected job reference', async () => {
    firm.stockVan(6, 6);
    await firm.correctEvent(await firm.recordUse(1), { qty: 1, jobRef: 'J-7' });
    assert.ok(
      listDescriptions(firm.van).some(
        ({ title }) => title === 'Used on job J-7',
      ),
    );
  });

  test('a use is described without its van event', async () => {
    firm.stockVan(6, 6);
    firm.rows.remove('vanEvents', await firm.recordUse(1));
    assert.deepEqual(listDescriptions(firm.van)[0], { title: 'Used on a job' });
  });
});

test('sortByName orders sizes as numbers and ignores case', () => {
  const names = ['8mm elbow', '8mm Tee', '15mm Elbow', 'Flux'];
  const records = [...names].reverse().map(name => ({ name }));
  assert.deepEqual(
    sortByName(records).map(({ name }) => name),
    names,
  );
});

test('each page of a lazily sorted list starts the fully sorted list', () => {
  const items = generateCatalogue({ itemCount: 1000, seed: 1 });
  const listFirst = createNameSorter(items);
  for (const count of [1, 100, 500, 2000]) {
    assert.deepEqual(listFirst(count), sortByName(items).slice(0, count));
  }
});

describe('the workspace’s search', () => {
  test('a subset index holds only the latest subset', async () => {
    const scenario = new SyncScenario();
    const { engine } = await scenario.launchPhone();
    const { item } = scenario.firm;
    const searchSubset = items =>
      getWorkspaceSearch(engine).getSubsetIndex(items).search(item.sku);
    assert.deepEqual(searchSubset([item]), [item]);
    assert.deepEqual(searchSubset([]), []);
  });

  test('a subset index finds an item by its linked barcode', async () => {
    const scenario = new SyncScenario();
    const { item } = scenario.firm;
    const link = { barcode: 'BOX-OF-TEN', itemId: item.id, packSize: 10 };
    scenario.server.writeDiff({ upserts: { itemBarcodes: [link] } });
    const { engine } = await scenario.launchPhone();
    const index = getWorkspaceSearch(engine).getSubsetIndex([item]);
    assert.deepEqual(index.search(link.barcode), [item]);
  });

  test('a pull that renames an item changes what finds it', async () => {
    const scenario = new SyncScenario();
    const { engine } = await scenario.launchPhone();
    const search = getWorkspaceSearch(engine);
    assert.deepEqual(search.getItemIndex().search('stopcock'), []);
    const item = { ...scenario.firm.item, name: 'Stopcock' };
    scenario.server.writeDiff({ upserts: { items: [item] } });
    await engine.refresh();
    assert.deepEqual(search.getItemIndex().search('stopcock'), [item]);
  });

  test('a pull that retires an item removes it from the list', async () => {
    const scenario = new SyncScenario();
    const { engine } = await scenario.launchPhone();
    const item = { ...scenario.firm.item, active: false };
    const isListed = () =>
      getWorkspaceSearch(engine)
        .listActiveItems(Infinity)
        .some(({ id }) => id === item.id);
    assert.equal(isListed(), true);
    scenario.server.writeDiff({ upserts: { items: [item] } });
    await engine.refresh();
    assert.equal(isListed(), false);
  });

  test('decoding the items a chunk at a time loses none', async () => {
    const scenario = new SyncScenario({ extraItemCount: 1500 });
    const { engine } = await scenario.launchPhone();
    let chunkCount = 0;
    while (engine.decodeNextChunk('items')) {
      chunkCount += 1;
    }
    assert.ok(chunkCount > 1);
    assert.equal(
      engine.rows.select({ table: 'items' }).length,
      scenario.listServerRows('items').length,
    );
  });
});
