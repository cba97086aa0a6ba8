import { Platform } from 'react-native';
import { createTestDevice } from '../../support/createTestDevice.js';

const TOKENS = { accessToken: 'a'.repeat(43), refreshToken: 'r'.repeat(43) };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const LOADED = { status: 'loaded', tokens: TOKENS };

async function createSignedInDevice({ isGated }) {
  const context = createTestDevice();
  const { keychain } = context.device;
  await keychain.saveTokens(TOKENS);
  if (isGated) {
    await keychain.enableGate();
  }
  return { ...context, keychain };
}

describe('a fresh install', () => {
  test('has no tokens', async () => {
    const { device } = createTestDevice();
    expect(await device.keychain.loadTokens()).toEqual({ status: 'empty' });
  });

  test('writes nothing at launch', async () => {
    const { device, phone, storedValues } = createTestDevice();
    const settings = phone.getSettings();
    await device.keychain.getState();
    expect(storedValues.size).toBe(0);
    expect(phone.getSettings()).toBe(settings);
  });

  test.each([true, false])(
    'deletes the items of an earlier install (gated: %s)',
    async isGated => {
      const { phone, reinstall } = await createSignedInDevice({ isGated });
      expect(await reinstall().keychain.getState()).toBe('empty');
      expect(phone.getSettings().keychainItems).toEqual({});
    },
  );
});

describe('biometry', () => {
  test('has the name that the platform uses', async () => {
    const { name } = await createTestDevice().device.keychain.getBiometry();
    expect(name).toBe(
      Platform.select({ ios: 'Face ID', android: 'fingerprint unlock' }),
    );
  });

  test('is null when nothing is enrolled', async () => {
    const { device } = createTestDevice({ biometrics: 'none' });
    expect(await device.keychain.getBiometry()).toBeNull();
  });
});

describe('ungated tokens', () => {
  test('load without a prompt', async () => {
    const { phone, relaunch } = await createSignedInDevice({ isGated: false });
    phone.updateSettings({ biometrics: 'cancel' });
    expect(await relaunch().keychain.loadTokens()).toEqual(LOADED);
  });

  test.each([
    ['cancel', 'cancelled'],
    ['none', 'invalidated'],
  ])(
    'survive a failure to enable the gate (%s)',
    async (biometrics, status) => {
      const { keychain, phone, relaunch } = await createSignedInDevice({
        isGated: false,
      });
      phone.updateSettings({ biometrics });
      expect(await keychain.enableGate()).toEqual({ status });
      expect(await relaunch().keychain.loadTokens()).toEqual(LOADED);
    },
  );

  test('survive the app closing while the gate is being enabled', async () => {
    const { keychain, phone, relaunch } = await createSignedInDevice({
      isGated: false,
    });
    phone.updateSettings({ biometrics: 'prompt' });
    keychain.enableGate();
    await new Promise(phone.prompts.subscribe);
    expect(await relaunch().keychain.loadTokens()).toEqual(LOADED);
  });

  test('keep a rotation that races with enabling the gate', async () => {
    const { keychain, relaunch } = await createSignedInDevice({
      isGated: false,
    });
    await Promise.all([
      keychain.enableGate(),
      keychain.rotateTokens(NEW_TOKENS),
    ]);
    const { tokens } = await relaunch().keychain.loadTokens();
    expect(tokens).toEqual(NEW_TOKENS);
  });
});

describe('gated tokens', () => {
  let keychain, phone, relaunch;

  beforeEach(async () => {
    ({ keychain, phone, relaunch } = await createSignedInDevice({
      isGated: true,
    }));
  });

  test('are detected without a prompt', async () => {
    phone.updateSettings({ biometrics: 'cancel' });
    expect(await relaunch().keychain.getState()).toBe('gated');
  });

  test('load when the check passes', async () => {
    expect(await relaunch().keychain.loadTokens()).toEqual(LOADED);
  });

  test.each([
    ['cancel', 'cancelled'],
    ['lockedOut', Platform.select({ ios: 'failed', android: 'lockedOut' })],
    ['none', 'invalidated'],
  ])('with biometrics %s report %s', async (biometrics, status) => {
    phone.updateSettings({ biometrics });
    expect(await relaunch().keychain.loadTokens()).toEqual({ status });
  });

  test('load once a lockout has ended', async () => {
    phone.updateSettings({ biometrics: 'lockedOut' });
    await relaunch().keychain.loadTokens();
    phone.updateSettings({ biometrics: 'pass' });
    expect(await relaunch().keychain.loadTokens()).toEqual(LOADED);
  });

  test('are invalidated by a new enrolment on iOS only', async () => {
    phone.updateSettings({ enrolmentId: 2 });
    expect(await relaunch().keychain.loadTokens()).toEqual(
      Platform.select({ ios: { status: 'invalidated' }, android: LOADED }),
    );
  });

  test('rotate without a prompt', async () => {
    phone.updateSettings({ biometrics: 'cancel' });
    await keychain.rotateTokens(NEW_TOKENS);
    phone.updateSettings({ biometrics: 'pass' });
    const { tokens } = await relaunch().keychain.loadTokens();
    expect(tokens).toEqual(NEW_TOKENS);
  });

  test('stay gated when a rotation follows a failed write', async () => {
    phone.updateSettings({ biometrics: 'none' });
    await expect(keychain.rotateTokens(NEW_TOKENS)).rejects.toThrow();
    phone.updateSettings({ biometrics: 'pass' });
    await keychain.rotateTokens(NEW_TOKENS);
    expect(await relaunch().keychain.getState()).toBe('gated');
  });

  test('load without a prompt after the gate is disabled', async () => {
    phone.updateSettings({ biometrics: 'cancel' });
    await keychain.disableGate();
    expect(await relaunch().keychain.loadTokens()).toEqual(LOADED);
  });

  test('do not pass their gate to the next sign-in', async () => {
    await relaunch().keychain.saveTokens(NEW_TOKENS);
    expect(await relaunch().keychain.getState()).toBe('ungated');
  });

  test('are not restored by a rotation that finishes after sign-out', async () => {
    await keychain.clearTokens();
    await keychain.rotateTokens(NEW_TOKENS);
    expect(await relaunch().keychain.getState()).toBe('empty');
  });
});
