import { act, fireEvent, screen } from '@testing-library/react-native';
import { TestFirm } from '../../../rules/test/support/TestFirm.js';
import { ApiError } from '../../../src/api/ApiError.js';
import { ManageScreen } from '../../../src/screens/manage/ManageScreen.js';
import { VanSetupScreen } from '../../../src/screens/manage/fleet/VanSetupScreen.js';
import { VanDetailScreen } from '../../../src/screens/van/VanDetailScreen.js';
import {
  flushUpdates,
  pressLabel,
  pressText,
  renderScreens,
} from '../../support/renderScreens.js';

const SCREENS = {
  Manage: ManageScreen,
  VanSetup: VanSetupScreen,
  VanDetail: VanDetailScreen,
};

let firm;
beforeEach(async () => {
  firm = new TestFirm();
  firm.stockVan(6, 6);
  await firm.recordUse(2);
  await firm.saveChange('setVanListItem', {
    vanId: firm.otherVan.id,
    itemId: firm.item.id,
    fullQty: 5,
  });
});

function renderSection(section) {
  return renderScreens(SCREENS, { firm, params: { section } });
}

async function changeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates(1000);
}

describe('Reorders', () => {
  test('lines marked ordered move to On order', async () => {
    await renderSection('reorders');
    await pressText('Group by item');
    await pressText('Mark all ordered');
    await pressText('Mark ordered');
    expect(screen.getByText('Nothing to order')).toBeVisible();
    await pressText('On order (2)');
    expect(screen.getByText('FG34 HIJ')).toBeVisible();
  });

  test('sharing a selected van leaves the other vans out', async () => {
    const { phone } = await renderSection('reorders');
    await pressText('AB12 CDE');
    await pressText('Share');
    expect(phone.getPrompt().message).toBe(
      'Test Plumbing reorder list, Mon 4 Jan 2027\n\nAB12 CDE\n2 × 15mm Elbow (15mm Elbow)',
    );
  });
});

test.each([
  ['requests', 'No requests waiting'],
  ['tools', 'No tools need attention'],
])('with nothing waiting, the %s section says so', async (section, title) => {
  await renderSection(section);
  expect(screen.getByText(title)).toBeVisible();
});

describe('Jobs', () => {
  test('a job found by its reference shares its parts', async () => {
    const { phone } = await renderSection('jobs');
    await changeText('Search by job reference', 'j-1042 ');
    await pressText('J-1042');
    await pressText('Share');
    expect(phone.getPrompt().message).toBe(
      'Parts used on job J-1042\n\n2 × 15mm Elbow (15mm Elbow)',
    );
  });

  test('recent jobs are listed offline', async () => {
    const { phone } = await renderSection('jobs');
    act(() => phone.updateSettings({ hasSignal: false }));
    await changeText('Search by job reference', '1042');
    expect(screen.getByText('J-1042')).toBeVisible();
    expect(screen.getByText('Older entries need signal.')).toBeVisible();
  });

  test('a search that the server failed can be tried again', async () => {
    const { api } = await renderSection('jobs');
    jest
      .spyOn(api, 'fetchHistory')
      .mockRejectedValueOnce(new ApiError('server_error'));
    await changeText('Search by job reference', 'K-9');
    expect(screen.queryByText('No matching jobs')).toBeNull();
    await pressText('Try again');
    expect(screen.getByText('No matching jobs')).toBeVisible();
  });
});

describe('Fleet', () => {
  async function openVanSetup(text) {
    await renderSection('fleet');
    await pressLabel('Set up: AB12 CDE');
    await pressText(text);
  }

  test('Open van shows that van’s box', async () => {
    await renderSection('fleet');
    await pressLabel('Open van: AB12 CDE');
    expect(screen.getByText(/^4 of 6/)).toBeVisible();
  });

  test('a blank full level is refused beside its field', async () => {
    await openVanSetup('15mm Elbow');
    await changeText('Full level', '');
    await pressText('Save');
    expect(screen.getByText('Enter a quantity.')).toBeVisible();
  });

  test('an item can be taken off the van list', async () => {
    await openVanSetup('15mm Elbow');
    await pressText('Take off the van list');
    expect(screen.getByText('No van list yet')).toBeVisible();
  });

  test('parts used in Load can be turned off', async () => {
    await openVanSetup('Drivers and loading');
    await pressText('Parts used in Load');
    expect(firm.rows.get('vans', firm.van.id).loadingEnabled).toBe(false);
  });

  test('a removed driver can be chosen again', async () => {
    await firm.saveChange('assignVan', {
      id: firm.manager.id,
      vanId: firm.van.id,
    });
    await openVanSetup('Drivers and loading');
    await pressLabel('Remove driver: manager');
    expect(screen.getByText('No driver')).toBeVisible();
    await pressText('Add a driver');
    await pressText('manager');
    expect(firm.rows.get('users', firm.manager.id).vanId).toBe(firm.van.id);
  });
});
