import { createTestDevice } from '../../support/createTestDevice.js';

const TOKENS = { accessToken: 'access-0', refreshToken: 'refresh-0' };
const ISSUED_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

describe('authorize', () => {
  async function captureQuery() {
    const { device, oauthServer } = createTestDevice();
    const openBrowser = jest.spyOn(oauthServer, 'openBrowser');
    await device.signIn.authorize();
    return new URL(openBrowser.mock.calls[0][0]).searchParams;
  }

  test('returns the issued tokens', async () => {
    const { device } = createTestDevice();
    expect(await device.signIn.authorize()).toEqual({
      status: 'authorized',
      tokens: ISSUED_TOKENS,
    });
  });

  test('asks for a fresh login', async () => {
    expect((await captureQuery()).get('prompt')).toBe('login');
  });

  test('sends no nonce', async () => {
    expect((await captureQuery()).has('nonce')).toBe(false);
  });

  test('reports a closed browser as cancelled', async () => {
    const { device, oauthServer } = createTestDevice();
    oauthServer.openBrowser = async () => null;
    expect(await device.signIn.authorize()).toEqual({ status: 'cancelled' });
  });

  test('reports another error with the cancellation code as failed', async () => {
    const { device, oauthServer } = createTestDevice();
    oauthServer.openBrowser = async () =>
      'com.brimful.app:/signed-in?state=other';
    expect(await device.signIn.authorize()).toEqual({ status: 'failed' });
  });

  test('reports no signal as failed', async () => {
    const { device } = createTestDevice({ hasSignal: false });
    expect(await device.signIn.authorize()).toEqual({ status: 'failed' });
  });

  test.each([
    ['https://stock.example.com', false],
    ['http://127.0.0.1:4000', true],
  ])('for %s, allows insecure requests: %s', async (serverUrl, expected) => {
    const { device, libraries } = createTestDevice({ serverUrl });
    const authorize = jest.spyOn(libraries.appAuth, 'authorize');
    await device.signIn.authorize();
    expect(authorize).toHaveBeenCalledWith(
      expect.objectContaining({
        dangerouslyAllowInsecureHttpRequests: expected,
      }),
    );
  });
});

describe('refresh', () => {
  function refreshWithResponse(response) {
    const { device, oauthServer } = createTestDevice();
    oauthServer.createResponse = async () => response;
    return device.signIn.refresh(TOKENS);
  }

  test('returns the rotated tokens', async () => {
    const { device } = createTestDevice();
    expect(await device.signIn.refresh(TOKENS)).toEqual({
      status: 'refreshed',
      tokens: ISSUED_TOKENS,
    });
  });

  test('keeps a refresh token that the server did not rotate', async () => {
    const { tokens } = await refreshWithResponse(
      Response.json({ access_token: 'access-1' }),
    );
    expect(tokens.refreshToken).toBe(TOKENS.refreshToken);
  });

  test('reports invalid_grant as refused', async () => {
    const response = Response.json({ error: 'invalid_grant' }, { status: 400 });
    expect(await refreshWithResponse(response)).toEqual({ status: 'refused' });
  });

  test('reports no signal as unreachable', async () => {
    const { device } = createTestDevice({ hasSignal: false });
    expect(await device.signIn.refresh(TOKENS)).toEqual({
      status: 'unreachable',
    });
  });

  test.each([
    [
      'a server error',
      Response.json({ error: 'server_error' }, { status: 500 }),
    ],
    ['a captive portal page', new Response('<html>')],
  ])('reports %s as unreachable', async (_name, response) => {
    expect(await refreshWithResponse(response)).toEqual({
      status: 'unreachable',
    });
  });
});

describe('revoke', () => {
  test('sends the refresh token and the client id', () => {
    const { device, oauthServer } = createTestDevice();
    device.signIn.revoke(TOKENS);
    expect(oauthServer.requests).toEqual([
      {
        url: `${device.serverUrl}/oauth/revoke`,
        fields: { token: 'refresh-0', client_id: 'brimful-app' },
      },
    ]);
  });

  test('does not wait for a response', async () => {
    const { device, oauthServer } = createTestDevice();
    oauthServer.createResponse = () => new Promise(() => {});
    expect(await device.signIn.revoke(TOKENS)).toBeUndefined();
  });
});
