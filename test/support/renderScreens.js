/* global jest */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Sandbox } from '../../dev/demo/Sandbox.js';
import { toMondayTime } from '../../rules/test/support/TestFirm.js';
import { DeviceProvider } from '../../src/device/DeviceContext.js';
import { WorkspaceProvider } from '../../src/store/index.js';
import { createSyncEngine } from '../../src/sync/createSyncEngine.js';
import { createTestDevice } from './createTestDevice.js';
import { renderComponent } from './renderComponent.js';

const Stack = createNativeStackNavigator();

/** Runs the timers and promises that are due within `durationMs`. */
export function flushUpdates(durationMs = 250) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last match, which is on the topmost screen. Text queries cost far less than role queries. */
export async function pressText(text, scope = screen) {
  fireEvent.press(scope.getAllByText(text).at(-1));
  await flushUpdates();
}

export async function pressLabel(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await flushUpdates();
}

/**
 * Renders only `screens` (route name to component, the first on top) at noon on
 * a TestFirm's Monday. Synced changes are written to `firm.rows`. Other
 * `settings` go to createTestDevice; the camera is allowed unless they differ.
 */
export async function renderScreens(
  screens,
  { firm, user = firm.manager, params, ...settings },
) {
  jest.useFakeTimers({ now: Date.parse(toMondayTime('12:00')) });
  const testDevice = createTestDevice({
    cameraPermission: 'granted',
    ...settings,
  });
  const { device } = testDevice;
  const getNow = () => new Date().toISOString();
  const sandbox = new Sandbox({ rows: firm.rows, getNow });
  const api = sandbox.createApi(user.id);
  const engine = createSyncEngine({ ...device, api, userId: user.id });
  engine.start();
  await flushUpdates();

  renderComponent(
    <DeviceProvider device={device}>
      <WorkspaceProvider engine={engine}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                initialParams={params}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </WorkspaceProvider>
    </DeviceProvider>,
  );
  await flushUpdates();
  return { ...testDevice, api, engine, sandbox };
}
