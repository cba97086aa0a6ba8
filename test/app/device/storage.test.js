import { createTestDevice } from '../../support/createTestDevice.js';

function createStorageWithFirstWrite(firstWrite) {
  const { device, libraries } = createTestDevice();
  const database = libraries.asyncStorage.createAsyncStorage();
  const { setMany } = database;
  jest
    .spyOn(database, 'setMany')
    .mockImplementationOnce(entries =>
      firstWrite().then(() => setMany(entries)),
    );
  return device.storage;
}

test('a slow write does not overwrite a later one', async () => {
  const storage = createStorageWithFirstWrite(
    () => new Promise(resolve => setImmediate(resolve)),
  );
  await Promise.all([
    storage.setMany({ key: 'first' }),
    storage.setMany({ key: 'second' }),
  ]);
  expect(await storage.getMany(['key'])).toEqual({ key: 'second' });
});

test('a failed write does not block later calls', async () => {
  const storage = createStorageWithFirstWrite(() =>
    Promise.reject(new Error('Disk full')),
  );
  await expect(storage.setMany({ key: 'first' })).rejects.toThrow('Disk full');
  expect(await storage.getMany(['key'])).toEqual({ key: null });
});
