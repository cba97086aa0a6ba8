import { Platform } from 'react-native';
import { createTestDevice } from '../../support/createTestDevice.js';

const CONTENT = { title: 'Reorder list', text: '3 × 15mm elbow' };

test('the share sheet receives the text', () => {
  const { device, phone } = createTestDevice();
  device.shareText(CONTENT);
  expect(phone.getPrompt().message).toBe(CONTENT.text);
});

test.each([
  [true, 'shared'],
  [false, Platform.select({ ios: 'dismissed', android: 'shared' })],
])('the answer %s resolves to %s', async (answer, expected) => {
  const { device, phone } = createTestDevice();
  const result = device.shareText(CONTENT);
  phone.answerPrompt(answer);
  expect(await result).toBe(expected);
});

test('a share sheet that cannot open resolves to failed', async () => {
  const { device, libraries } = createTestDevice();
  jest
    .spyOn(libraries.share, 'share')
    .mockRejectedValue(new Error('No activity'));
  expect(await device.shareText(CONTENT)).toBe('failed');
});
