import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressControl, renderDemo } from '../../support/renderDemo.js';

// The demo engineer's box holds 4 of these, and its full level is 6.
const VALVE = '15mm Isolating Valve';
const OTHER_VAN = /^FG21 KXT/;

async function pressButtons(...names) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function showValveInBox() {
  await renderAsEngineer();
  await pressButtons('Use a part');
  await enterText('Search the box', 'ISO-15');
}

async function findValveQuantity(text) {
  return within(await screen.findByLabelText(VALVE)).findByText(text);
}

async function findFirstQuantityInput() {
  return (await screen.findAllByLabelText(/^Quantity of /))[0];
}

function openHistory() {
  return pressControl('tab', 'History');
}

function renderAsEngineer() {
  return renderDemo({ role: 'engineer' });
}

describe('from Home', () => {
  beforeEach(renderAsEngineer);

  test('an all-present check takes three taps', async () => {
    await pressButtons('Check van', 'Tick the rest', 'Submit check');
    expect(await screen.findByText('Nothing short')).toBeVisible();
  });

  test('refilling to full takes three taps', async () => {
    await pressButtons('Load van', 'Load to full', 'Save load');
    expect(await screen.findByText('Nothing below full')).toBeVisible();
  });

  test('using one part takes three taps and the job reference', async () => {
    await pressButtons('Use a part', 'Use part: 1/2" Fibre Washer');
    await enterText('Job reference', 'J-1042');
    await pressButtons('Save');
    expect(await screen.findByText('Used on job J-1042')).toBeOnTheScreen();
  });
});

describe('Check', () => {
  beforeEach(async () => {
    await renderAsEngineer();
    await pressButtons('Check van');
    fireEvent.changeText(await findFirstQuantityInput(), '0');
  });

  test('an unanswered line blocks the check', async () => {
    await pressButtons('Submit check');
    expect(await screen.findByText(/needs a tick or a quantity/)).toBeVisible();
  });

  test('the box can be corrected to match a shortage', async () => {
    await pressButtons('Tick the rest', 'Submit check');
    await screen.findByText(/^0 of \d+ present$/);
    await pressButtons('Correct box to match', 'Correct box');
    await openHistory();
    expect(await screen.findByText(/to 0 by a check$/)).toBeVisible();
  });

  test('a half-done check stays with its van', async () => {
    await pressButtons('Change van', /^FL24 JMW/);
    await screen.findByText('FL24 JMW (today)');
    expect(await findFirstQuantityInput()).toHaveDisplayValue('');
    await pressButtons('Change van', 'Back to your usual van');
    await screen.findByRole('heading', { name: 'FD72 WRN' });
    expect(await findFirstQuantityInput()).toHaveDisplayValue('0');
  });
});

describe('Box', () => {
  beforeEach(showValveInBox);

  test('using more than the box holds is refused', async () => {
    await pressButtons(`Use part: ${VALVE}`);
    await enterText('Job reference', 'J-1042');
    await enterText(`Quantity of ${VALVE}`, '5');
    await pressButtons('Save');
    expect(await screen.findByText('Only 4 left in the box.')).toBeVisible();
  });

  test('several parts go on a recent job without typing it', async () => {
    await pressButtons(`Use part: ${VALVE}`, 'Add part', /^1\/2" Fibre Washer/);
    expect(screen.getByLabelText('Job reference')).toHaveDisplayValue('');
    fireEvent.press(screen.getAllByRole('radio', { name: /^J-/ })[0]);
    await pressButtons('Save');
    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  test('a return lowers the box', async () => {
    await pressButtons(
      `More actions: ${VALVE}`,
      'Return to stores',
      'Return to: Choose',
    );
    await pressControl('radio', 'Back Yard');
    await pressButtons('Return');
    expect(await findValveQuantity('3 of 6')).toBeVisible();
  });

  test('a give shows in the other van’s history', async () => {
    await pressButtons(`More actions: ${VALVE}`, 'Give to another van');
    await pressButtons('Give to: Choose', OTHER_VAN, 'Give');
    await findValveQuantity('3 of 6');
    await pressButtons('Change van', OTHER_VAN);
    await screen.findByText('FG21 KXT (today)');
    await openHistory();
    expect(await screen.findByText('Received 1 from FD72 WRN')).toBeVisible();
  });

  test('the source of a load is remembered', async () => {
    await pressButtons(`More actions: ${VALVE}`, 'Load more', /^Loading from/);
    await pressControl('radio', 'Mill Lane Shop');
    await pressButtons('Save load');
    await findValveQuantity('5 of 6');
    await pressControl('tab', 'Load');
    expect(
      await screen.findByRole('button', {
        name: 'Loading from: Mill Lane Shop',
      }),
    ).toBeVisible();
  });
});

test('Load records parts used on a van set up for it', async () => {
  await renderAsEngineer();
  await pressButtons('Load van');
  await pressControl('radio', 'Parts used');
  await enterText('Job reference', 'J-1042');
  await pressButtons('Add part', /^1\/2" Fibre Washer/, 'Save');
  await openHistory();
  expect(await screen.findByText('Used 1 on job J-1042')).toBeVisible();
});

test('a manager’s correction leaves the engineer’s entry on show', async () => {
  await renderDemo({ role: 'manager' });
  await pressButtons('Fleet', 'Open van: FD72 WRN');
  await openHistory();
  await pressButtons(new RegExp(`^Correct: ${VALVE}, Used 2`));
  await enterText('Quantity', '1');
  await enterText('Job reference', 'J-2000');
  await pressButtons('Save');
  expect(
    await screen.findByText('Corrected from 2 to 1 on job J-2000'),
  ).toBeVisible();
  const original = screen.getByLabelText(new RegExp(`^${VALVE}: Used 2`));
  expect(within(original).getByText('Now 1 on job J-2000')).toBeVisible();
});
