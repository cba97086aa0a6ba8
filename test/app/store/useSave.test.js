import { act } from '@testing-library/react-native';
import {
  useDraft,
  usePreference,
  useRefusalListener,
  useSave,
  useUnsavedChanges,
} from '../../../src/store/index.js';
import { SECOND_MS, SyncScenario } from '../../support/SyncScenario.js';
import { renderStoreHook } from '../../support/renderStoreHook.js';

let scenario, phone;

beforeEach(async () => {
  scenario = new SyncScenario();
  phone = await scenario.launchOfflinePhone();
});

function tapSave({ save, createId }, fields, options) {
  const { command, args } = scenario.buildUse(2);
  return save(command, { ...args, id: createId(), ...fields }, options);
}

test('a second tap during a save makes no change, and only the first is saved', async () => {
  const { result } = renderStoreHook(phone, useSave);
  const outcomes = await act(() =>
    Promise.all([tapSave(result.current), tapSave(result.current)]),
  );
  expect(outcomes).toEqual([
    expect.objectContaining({ isSaved: true }),
    { isSaved: false },
  ]);
  expect(scenario.getBoxQuantity(phone)).toBe(4);
});

test('a second tap just after a save makes no change', async () => {
  const { result } = renderStoreHook(phone, useSave);
  await act(() => tapSave(result.current));
  await scenario.clock.advanceTime(200);
  await act(() => tapSave(result.current));
  expect(scenario.getBoxQuantity(phone)).toBe(4);
});

test('the same entry made again later is a new change', async () => {
  const { result } = renderStoreHook(phone, useSave);
  await act(() => tapSave(result.current));
  await scenario.clock.advanceTime(SECOND_MS);
  await act(() => tapSave(result.current));
  expect(scenario.getBoxQuantity(phone)).toBe(2);
});

test('different entries saved at the same moment are both kept', async () => {
  const { result } = renderStoreHook(phone, useSave);
  await act(() =>
    Promise.all([tapSave(result.current), tapSave(result.current, { qty: 1 })]),
  );
  expect(scenario.getBoxQuantity(phone)).toBe(3);
});

test('a failed save can be repeated at once', async () => {
  const { result } = renderStoreHook(phone, useSave);
  const restoreStorage = phone.failStorage(() => true);
  await act(() => tapSave(result.current));
  expect(result.current.problem.code).toBe('storage_failed');

  restoreStorage();
  await act(() => tapSave(result.current));
  expect(result.current.problem).toBeNull();
  expect(scenario.getBoxQuantity(phone)).toBe(4);
});

test('every invalid field gets its sentence', async () => {
  const { result } = renderStoreHook(phone, useSave);
  await act(() => tapSave(result.current, { qty: 0, jobRef: ' ' }));
  expect(result.current.fieldErrors).toEqual({
    qty: expect.stringContaining('0'),
    jobRef: 'Enter the job reference.',
  });
});

test('a rule’s refusal is shown beside its field', async () => {
  const { result } = renderStoreHook(phone, useSave);
  await act(() => tapSave(result.current, { qty: 7 }));
  expect(result.current.fieldErrors).toEqual({
    qty: 'Only 6 left in the box.',
  });
});

test.each([
  ['draft', useDraft],
  ['preference', usePreference],
])('a %s survives a relaunch', async (_name, useValue) => {
  const renderValue = () => renderStoreHook(phone, () => useValue('lines', []));
  const [, setLines] = renderValue().result.current;
  await act(async () => {
    setLines(lines => [...lines, 1]);
    setLines(lines => [...lines, 2]);
  });
  await phone.launchApp();
  expect(renderValue().result.current[0]).toEqual([1, 2]);
});

test('a save returns its draft to the default', async () => {
  const { result } = renderStoreHook(phone, () => ({
    form: useSave(),
    draft: useDraft('job', ''),
  }));
  await act(async () => result.current.draft[1]('J-1042'));
  await act(() => tapSave(result.current.form, {}, { clearDraft: 'job' }));
  expect(result.current.draft[0]).toBe('');
});

test('a refused change moves from the queue to the refusals', async () => {
  const listener = jest.fn();
  const { result } = renderStoreHook(phone, () => {
    useRefusalListener(listener);
    return useUnsavedChanges().map(change => change.status);
  });
  await act(() => phone.saveChanges(scenario.buildUse(2)));
  expect(result.current).toEqual(['pending']);

  phone.api.queueResponses('sendChanges', 409);
  await act(() => phone.setConnected(true));
  expect(result.current).toEqual(['refused']);
  expect(listener).toHaveBeenCalledTimes(1);
});
