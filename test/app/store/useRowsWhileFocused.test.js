import { NavigationContext } from '@react-navigation/native';
import { getLevelQuantity } from '@brimful/rules';
import { act, renderHook } from '@testing-library/react-native';
import {
  useDeferredRows,
  useRowsWhileFocused,
} from '../../../src/screens/shared/useRowsWhileFocused.js';
import { WorkspaceProvider } from '../../../src/store/index.js';
import { SyncScenario } from '../../support/SyncScenario.js';

/** Renders the van's level of 6 through `useHook`, on a focused screen. */
async function renderLevel(useHook) {
  const scenario = new SyncScenario();
  const { van, item } = scenario.firm;
  const phone = await scenario.launchOfflinePhone();
  const selectLevel = jest.fn(getLevelQuantity);
  const renderedValues = [];
  let isFocused = true;
  const navigation = {
    isFocused: () => isFocused,
    addListener: () => () => {},
  };

  function Wrapper({ children }) {
    return (
      <WorkspaceProvider engine={phone.engine}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </WorkspaceProvider>
    );
  }
  const { rerender } = renderHook(
    () => renderedValues.push(useHook(selectLevel, van.id, item.id)),
    { wrapper: Wrapper },
  );

  return {
    selectLevel,
    renderedValues,
    recordUse: qty => act(() => phone.saveChanges(scenario.buildUse(qty))),
    setIsFocused(value) {
      isFocused = value;
      rerender();
    },
  };
}

test('useRowsWhileFocused has the value in the first render', async () => {
  const { renderedValues } = await renderLevel(useRowsWhileFocused);
  expect(renderedValues[0]).toBe(6);
});

test('useDeferredRows has the value after the first render', async () => {
  const { renderedValues } = await renderLevel(useDeferredRows);
  expect([renderedValues[0], renderedValues.at(-1)]).toEqual([undefined, 6]);
});

describe.each([useRowsWhileFocused, useDeferredRows])('%p', useHook => {
  test('a save does not run the selector of an unfocused screen', async () => {
    const { selectLevel, recordUse, setIsFocused } = await renderLevel(useHook);
    setIsFocused(false);
    selectLevel.mockClear();
    await recordUse(2);
    expect(selectLevel).not.toHaveBeenCalled();
  });

  test('the value is updated when the focus returns', async () => {
    const { renderedValues, recordUse, setIsFocused } =
      await renderLevel(useHook);
    setIsFocused(false);
    await recordUse(2);
    setIsFocused(true);
    expect(renderedValues.at(-1)).toBe(4);
  });
});
