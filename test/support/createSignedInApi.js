import { issueAccessToken } from '../../server/test/support/tokens.js';
import { createHttpApi } from '../../src/api/httpApi.js';

/** Resolves to the app's HTTP client for one user of a test server. */
export async function createSignedInApi({ url, pool }, userId) {
  const accessToken = await issueAccessToken(pool, userId);
  return createHttpApi({
    serverUrl: url,
    credentials: {
      getAccessToken: () => accessToken,
      refreshAccessToken: async () => 'refused',
    },
  });
}
