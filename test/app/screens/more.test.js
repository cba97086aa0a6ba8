import { screen } from '@testing-library/react-native';
import { pressControl, renderDemo } from '../../support/renderDemo.js';

test('More offers stores the catalogue but not Manage', async () => {
  await renderDemo({ role: 'stores' });
  await pressControl('tab', 'More');
  expect(screen.getByRole('button', { name: 'Catalogue' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Manage' })).toBeNull();
});

test('the queue badge opens the sync queue', async () => {
  await renderDemo();
  await pressControl('button', /^Sync queue:/);
  expect(screen.getByText('Nothing waiting')).toBeVisible();
});

test('leaving the demo returns to Welcome with nothing stored', async () => {
  const { storedValues } = await renderDemo();
  await pressControl('tab', 'More');
  await pressControl('button', 'Exit demo');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(storedValues.size).toBe(0);
});
