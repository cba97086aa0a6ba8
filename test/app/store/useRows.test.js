import { getLevelQuantity } from '@brimful/rules';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  WorkspaceProvider,
  useCurrentUser,
  useIsUnsent,
  useRow,
  useRows,
  useSyncStatus,
  useToday,
} from '../../../src/store/index.js';
import { flushPromises } from '../../support/FakeClock.js';
import { HOUR_MS, SyncScenario } from '../../support/SyncScenario.js';
import { renderStoreHook } from '../../support/renderStoreHook.js';

let scenario, firm, phone;

beforeEach(async () => {
  scenario = new SyncScenario();
  firm = scenario.firm;
  phone = await scenario.launchOfflinePhone();
});

afterEach(() => jest.restoreAllMocks());

test('a selector runs again after a change to a table that it read', async () => {
  const { result } = renderStoreHook(phone, () =>
    useRows(getLevelQuantity, firm.van.id, firm.item.id),
  );
  await act(() => phone.saveChanges(scenario.buildUse(2)));
  expect(result.current).toBe(4);
});

test('a selector does not run again for a render or for another table', async () => {
  const selectTools = jest.fn(rows => rows.select({ table: 'tools' }));
  const { rerender } = renderStoreHook(phone, () => useRows(selectTools));
  await act(() => phone.saveChanges(scenario.buildUse(2)));
  await act(() => phone.setConnected(true));
  rerender();
  expect(selectTools).toHaveBeenCalledTimes(1);
});

test('a selector runs again when an argument changes', () => {
  const { result, rerender } = renderStoreHook(
    phone,
    id => useRow('vans', id),
    firm.van.id,
  );
  rerender(firm.otherVan.id);
  expect(result.current.reg).toBe('FG34 HIJ');
});

test('an inline selector that builds new objects does not loop', async () => {
  const { result } = renderStoreHook(phone, () =>
    useRows(rows =>
      rows.select({ table: 'vanEvents' }).map(({ qty }) => ({ qty })),
    ),
  );
  await act(() => phone.saveChanges(scenario.buildUse(2)));
  expect(result.current).toEqual([{ qty: 2 }]);
});

test('a change to another row of the table causes no render', async () => {
  const useCountedHook = jest.fn(useCurrentUser);
  renderStoreHook(phone, useCountedHook);
  scenario.server.writeDiff({
    upserts: { users: [{ ...firm.manager, displayName: 'Mia' }] },
  });
  await act(() => phone.setConnected(true));
  expect(useCountedHook).toHaveBeenCalledTimes(1);
});

test('useIsUnsent follows the row’s change', async () => {
  const { result } = renderStoreHook(phone, () =>
    useIsUnsent('tools', scenario.tool.id),
  );
  await act(() => phone.saveChanges(scenario.buildBookOut()));
  expect(result.current).toBe(true);
  await act(() => phone.setConnected(true));
  expect(result.current).toBe(false);
});

test('today rolls over at midnight in the company’s time zone, on a wrong clock', async () => {
  scenario.server.writeDiff({
    upserts: { companies: [{ ...firm.company, timeZone: 'Pacific/Auckland' }] },
  });
  phone.clockSkewMs = 30 * HOUR_MS;
  await phone.setConnected(true);
  await phone.setConnected(false);
  const { result } = renderStoreHook(phone, useToday);

  await act(() => scenario.clock.advanceTime(3 * HOUR_MS - 1));
  expect(result.current).toBe('2027-01-04');
  await act(() => scenario.clock.advanceTime(1));
  expect(result.current).toBe('2027-01-05');
});

function ToolName({ id }) {
  return <Text>{useRow('tools', id).name}</Text>;
}

function ToolScreen({ id }) {
  const { phase } = useSyncStatus();
  return phase === 'ready' ? <ToolName id={id} /> : <Text>Loading</Text>;
}

function renderToolScreen(id) {
  // React logs every error that reaches a boundary.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <WorkspaceProvider engine={phone.engine}>
      <ToolScreen id={id} />
    </WorkspaceProvider>,
  );
}

test('a screen that fails on a damaged row returns after the rebuild', async () => {
  const [key] = phone.findStorageKeys('/tools/');
  phone.storedValues.set(key, phone.storedValues.get(key).replace(/]$/, '#'));
  await phone.launchApp();
  renderToolScreen(scenario.tool.id);
  await act(flushPromises);
  expect(screen.getByText('Loading')).toBeOnTheScreen();

  await act(() => phone.setConnected(true));
  expect(screen.getByText('Combi Drill')).toBeOnTheScreen();
});

test('a render error with an intact cache is rethrown', () => {
  expect(() => renderToolScreen('unknown')).toThrow(TypeError);
});
