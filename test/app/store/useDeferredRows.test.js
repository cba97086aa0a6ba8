import { NavigationContext } from '@react-navigation/native';
import { getLevelQuantity } from '@brimful/rules';
import { act, renderHook } from '@testing-library/react-native';
import { useDeferredRows } from '../../../src/screens/home/useDeferredRows.js';
import { WorkspaceProvider } from '../../../src/store/index.js';
import { SyncScenario } from '../../support/SyncScenario.js';

/** Renders the van's level of 6 through useDeferredRows, on a focused screen. */
async function renderDeferredLevel() {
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
    () => renderedValues.push(useDeferredRows(selectLevel, van.id, item.id)),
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

test('the value arrives after the first render', async () => {
  const { renderedValues } = await renderDeferredLevel();
  expect([renderedValues[0], renderedValues.at(-1)]).toEqual([undefined, 6]);
});

test('a save does not run the selector of an unfocused screen', async () => {
  const { selectLevel, recordUse, setIsFocused } = await renderDeferredLevel();
  setIsFocused(false);
  selectLevel.mockClear();
  await recordUse(2);
  expect(selectLevel).not.toHaveBeenCalled();
});

test('the value is updated when the focus returns', async () => {
  const { renderedValues, recordUse, setIsFocused } =
    await renderDeferredLevel();
  setIsFocused(false);
  await recordUse(2);
  setIsFocused(true);
  expect(renderedValues.at(-1)).toBe(4);
});
