import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderDemo } from '../../support/renderDemo.js';

async function openTakeFromHome() {
  const testDevice = await renderDemo({ role: 'stores' });
  await pressControl('button', /Stock take · \d+ of \d+ counted/);
  return testDevice;
}

test('Home tells an engineer that the van check is due', async () => {
  await renderDemo({ role: 'engineer' });
  expect(screen.getByText('Not done')).toBeVisible();
});

test('leaving the foreground saves a count typed in a take opened from Home', async () => {
  const { phone } = await openTakeFromHome();
  const [input] = await screen.findAllByLabelText(/^Quantity of /);
  fireEvent.changeText(input, '9999');
  expect(screen.queryByText(/^Variance \+9,/)).toBeNull();
  await act(async () => phone.updateSettings({ isForeground: false }));
  expect(await screen.findByText(/^Variance \+9,/)).toBeVisible();
});

test('refusing the camera hides scanning until it is allowed in settings', async () => {
  const { phone } = await renderDemo();
  await pressControl('button', 'Scan anything');
  await act(async () => phone.answerPrompt(false));
  expect(screen.queryByLabelText('Scan anything')).toBeNull();

  await pressControl('tab', 'More');
  await pressControl('button', 'Open settings');
  await act(async () => phone.answerPrompt(true));
  await pressControl('tab', 'Home');
  expect(screen.getByLabelText('Scan anything')).toBeVisible();
});
