import { wipeCache } from '../../sync/userStorage.js';

// Whenever the keychain holds tokens, the stored user id is their owner's.
// The writes below are ordered so that this survives a crash between any two;
// otherwise one user's queue could be sent as another's.

function getUserIdKey(serverUrl) {
  return `brimful|${serverUrl}|signed-in-user`;
}

export async function readStoredUserId({ storage, serverUrl }) {
  const key = getUserIdKey(serverUrl);
  const values = await storage.getMany([key]);
  return values[key];
}

/** Removes the tokens and the company's rows. The user's queue is kept. */
export async function clearStoredAccount(device) {
  const { keychain, storage, serverUrl } = device;
  await keychain.clearTokens();
  const userId = await readStoredUserId(device);
  if (userId) {
    await wipeCache({ storage, serverUrl, userId });
    await storage.removeMany([getUserIdKey(serverUrl)]);
  }
}

export async function storeAccount(device, { userId, tokens }) {
  if ((await readStoredUserId(device)) !== userId) {
    await clearStoredAccount(device);
    await device.storage.setMany({ [getUserIdKey(device.serverUrl)]: userId });
  }
  await device.keychain.saveTokens(tokens);
}
