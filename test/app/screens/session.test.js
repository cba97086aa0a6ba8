import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { SCRIPTED_CONFLICT } from '../../support/InMemoryServer.js';
import { MINUTE_MS } from '../../support/SyncScenario.js';
import {
  expectText,
  pressControl,
  renderDemo,
} from '../../support/renderDemo.js';
import { advanceTime, renderSignedIn } from '../../support/renderSignedIn.js';

const GREETING = /^Hello, /;

describe('with unlock turned on', () => {
  let relaunchApp;

  beforeEach(async () => {
    ({ relaunchApp } = await renderSignedIn({ biometrics: 'pass' }));
    await pressControl('button', 'Turn on');
    await screen.findByText(GREETING);
  });

  test('unlocking works with no signal', async () => {
    await relaunchApp({ hasSignal: false });
    await expectText(GREETING);
  });

  test('nothing of the company is rendered until the check passes', async () => {
    await relaunchApp({ biometrics: 'cancel' });
    await expectText('Brimful is locked.');
    expect(
      screen.queryByText(GREETING, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('a locked-out user can fall back to the full sign-in', async () => {
    await relaunchApp({ biometrics: 'lockedOut' });
    await expectText(/sign in with your email/);
    await pressControl('button', 'Sign in with email');
    await advanceTime(0);
    expect(screen.queryByText('Welcome back')).toBeNull();
  });

  test('turning it off in More removes the check', async () => {
    await pressControl('tab', 'More');
    await pressControl('switch', 'Face or fingerprint unlock');
    await relaunchApp({ biometrics: 'cancel' });
    await expectText(GREETING);
  });
});

describe('after a relaunch', () => {
  let relaunchApp;

  beforeEach(async () => {
    ({ relaunchApp } = await renderSignedIn());
  });

  async function openRequestForm() {
    await pressControl('button', 'Requests');
    await pressControl('button', 'New request');
  }

  async function openUsePart() {
    await pressControl('button', 'Use a part');
    await pressControl('button', /^Use part:/);
  }

  test('a half-typed request is still there', async () => {
    await openRequestForm();
    fireEvent.changeText(screen.getByLabelText('Note'), 'For the flats');
    await relaunchApp();
    await openRequestForm();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('For the flats');
  });

  test('a half-typed use can be started again', async () => {
    await openUsePart();
    fireEvent.changeText(screen.getByLabelText('Job reference'), 'J-1042');
    await relaunchApp();
    await openUsePart();
    await pressControl('button', 'Start again');
    expect(screen.getByLabelText('Job reference')).toHaveDisplayValue('');
  });

  test('a saved use is not offered again', async () => {
    await openUsePart();
    fireEvent.changeText(screen.getByLabelText('Job reference'), 'J-1042');
    await pressControl('button', 'Save');
    await relaunchApp();
    await openUsePart();
    expect(screen.getByLabelText('Job reference')).toHaveDisplayValue('');
  });

  test('a signed-out user is still signed out', async () => {
    await pressControl('tab', 'More');
    await pressControl('button', 'Sign out');
    fireEvent.press(screen.getAllByLabelText('Sign out').at(-1));
    await screen.findByText('Try the demo');
    await relaunchApp();
    await expectText('Try the demo');
  });
});

describe('the sync queue', () => {
  async function submitVanCheck() {
    for (const name of ['Check van', 'Tick the rest', 'Submit check']) {
      await pressControl('button', name);
    }
  }

  test('lists a refused change until it is dismissed', async () => {
    await renderSignedIn({
      writeResponse: { status: 409, data: SCRIPTED_CONFLICT },
    });
    await submitVanCheck();
    await pressControl('button', 'OK');
    await pressControl('button', 'Sync queue: 1 change not saved');
    await expectText(SCRIPTED_CONFLICT.detail);
    await pressControl('button', 'Dismiss');
    await expectText('Nothing waiting');
  });

  test('warns before it discards a failed change', async () => {
    await renderSignedIn();
    await submitVanCheck();
    await pressControl('button', 'Sync queue: 1 change to send');
    for (let attempt = 2; attempt <= 10; attempt += 1) {
      await pressControl('button', 'Retry now');
    }
    await pressControl('button', 'Discard');
    await expectText(/may already have been saved/);
  });
});

describe('a pull under an open screen', () => {
  let scenario;

  beforeEach(async () => {
    ({ scenario } = await renderSignedIn());
    await pressControl('tab', 'Tools');
    await pressControl('tab', 'Available');
    await pressControl('button', /^Combi Drill/);
  });

  function pullDiff(diff) {
    scenario.server.writeDiff(diff);
    return advanceTime(MINUTE_MS / 2);
  }

  test('that removes the tool says so', async () => {
    await pullDiff({ deletes: { tools: [scenario.tool] } });
    await expectText('Tool not found');
  });

  test('that adds many colleagues lets Hand over search them', async () => {
    await pressControl('button', 'Book out');
    fireEvent.press(screen.getAllByLabelText('Book out')[0]);
    await pressControl('button', /^Hand over/);
    const users = Array.from({ length: 9 }, (_, index) => ({
      ...scenario.firm.engineer,
      id: randomUUID(),
      displayName: `Fitter ${index}`,
    }));
    await pullDiff({ upserts: { users } });
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'fitter 7');
    expect(screen.getByRole('radio')).toHaveTextContent(/^Fitter 7/);
  });
});

test('a van that is removed while a manager has it open says so', async () => {
  const { scenario } = await renderSignedIn({ role: 'manager' });
  const { van } = scenario.firm;
  await pressControl('button', 'Fleet');
  await pressControl('button', `Open van: ${van.reg}`);
  scenario.server.writeDiff({ deletes: { vans: [van] } });
  await advanceTime(MINUTE_MS / 2);
  await expectText('Van not found');
});

test('the demo viewed as stores offers the catalogue but not Manage', async () => {
  await renderDemo();
  await pressControl('tab', 'More');
  await pressControl('radio', 'Stores');
  await pressControl('tab', 'More');
  expect(screen.getByRole('button', { name: 'Catalogue' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Manage' })).toBeNull();
});

test('leaving the demo returns to Welcome with nothing stored', async () => {
  const { storedValues } = await renderDemo();
  await pressControl('tab', 'More');
  await pressControl('button', 'Exit demo');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(storedValues.size).toBe(0);
});
