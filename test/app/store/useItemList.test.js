import { act } from '@testing-library/react-native';
import { useItemList } from '../../../src/store/index.js';
import { SyncScenario } from '../../support/SyncScenario.js';
import { renderStoreHook } from '../../support/renderStoreHook.js';

let scenario, phone;

beforeEach(async () => {
  scenario = new SyncScenario({ extraItemCount: 150 });
  phone = await scenario.launchPhone();
});

test('loadMore extends the first 100 items to the whole catalogue', () => {
  const { result } = renderStoreHook(phone, () => useItemList(''));
  expect(result.current.items).toHaveLength(100);
  act(() => result.current.loadMore());
  expect(result.current.items).toHaveLength(
    scenario.listServerRows('items').length,
  );
});

test('a search among ids follows a pull that renames an item', async () => {
  const item = { ...scenario.firm.item, name: 'Brass Fitting' };
  const ids = [item.id];
  const { result } = renderStoreHook(phone, () =>
    useItemList('fitting', { ids }),
  );
  expect(result.current.items).toEqual([]);
  scenario.server.writeDiff({ upserts: { items: [item] } });
  await act(() => phone.engine.refresh());
  expect(result.current.items).toEqual([item]);
});
