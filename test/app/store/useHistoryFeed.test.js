import { DAY_MS } from '@brimful/rules';
import { act } from '@testing-library/react-native';
import { useHistoryFeed } from '../../../src/store/index.js';
import { flushPromises } from '../../support/FakeClock.js';
import { SyncScenario } from '../../support/SyncScenario.js';
import { renderStoreHook } from '../../support/renderStoreHook.js';

const OLD_EVENT_COUNT = 60;
const RECENT_EVENT_COUNT = 110;

let scenario, phone;

function buildLoads(length) {
  return Array.from({ length }, () => scenario.buildLoad(1));
}

async function renderFeed() {
  const { result } = renderStoreHook(phone, () =>
    useHistoryFeed({ feed: 'vanEvents', id: scenario.firm.van.id }),
  );
  await act(flushPromises);
  return result;
}

beforeEach(async () => {
  scenario = new SyncScenario();
  const earlierPhone = await scenario.launchPhone();
  await earlierPhone.saveChanges(...buildLoads(OLD_EVENT_COUNT));
  await earlierPhone.engine.stop();
  await scenario.clock.advanceTime(40 * DAY_MS);
  phone = await scenario.launchPhone();
  await phone.saveChanges(...buildLoads(RECENT_EVENT_COUNT));
});

test('offline, the feed is the phone’s rows with an unsent one first', async () => {
  await phone.setConnected(false);
  await scenario.clock.advanceTime(DAY_MS);
  await phone.saveChanges(scenario.buildUse(2));
  const { current } = await renderFeed();
  expect(current.rows).toHaveLength(RECENT_EVENT_COUNT + 1);
  expect(current.rows[0].kind).toBe('use');
  expect(current).toMatchObject({ isOffline: true, isLoading: false });
  expect(phone.api.listCalls('fetchHistory')).toEqual([]);
});

test('loadMore pages past the rows that the phone holds', async () => {
  const result = await renderFeed();
  expect(result.current.rows).toHaveLength(RECENT_EVENT_COUNT);
  await act(() => result.current.loadMore());
  expect(result.current.rows).toHaveLength(150);
  await act(() => result.current.loadMore());
  expect(result.current.rows).toHaveLength(
    RECENT_EVENT_COUNT + OLD_EVENT_COUNT,
  );
  expect(result.current.hasMore).toBe(false);
});

test('a failed page is reported, and loadMore tries again', async () => {
  phone.api.queueResponses('fetchHistory', 'timeout');
  const result = await renderFeed();
  expect(result.current.error).toMatch(/could not be reached/);
  await act(() => result.current.loadMore());
  expect(result.current.error).toBeNull();
});
