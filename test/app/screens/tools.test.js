import { act, fireEvent, screen } from '@testing-library/react-native';
import { pickDate } from '../../support/pickDate.js';
import {
  expectText,
  pressControl,
  renderDemo,
} from '../../support/renderDemo.js';

async function openTools(role, section) {
  const testDevice = await renderDemo({ role, cameraPermission: 'granted' });
  await pressControl('tab', 'Tools');
  await pressControl('tab', new RegExp(`^${section}`));
  return testDevice;
}

function getToolCard(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Also waits for the first page of history. */
function openToolDetail(name) {
  return act(async () => fireEvent.press(getToolCard(name)));
}

/** Buttons behind the dialog have the same text, but longer labels. */
async function confirmDialog(label) {
  const elements = await screen.findAllByLabelText(label);
  fireEvent.press(elements.find(({ props }) => props.role === 'button'));
}

describe('Book in', () => {
  beforeEach(async () => {
    await openTools('manager', 'Mine');
    await pressControl('button', 'Book in: Thermal Imaging Camera');
  });

  async function submitFault(fault) {
    await pressControl('radio', 'No');
    fireEvent.changeText(screen.getByLabelText('Fault'), fault);
    await confirmDialog('Book in');
  }

  test('needs an answer to "Can it still be used?"', async () => {
    await confirmDialog('Book in');
    await expectText('Say whether the tool can still be used.');
  });

  test('needs a fault of at least 5 characters', async () => {
    await submitFault('Bent');
    await expectText('Describe the fault in at least 5 characters.');
    await submitFault('Burnt');
    await expectText('Booked in as out of service');
  });

  test('takes a fault of at most 200 characters', async () => {
    await submitFault('x'.repeat(201));
    await expectText('The fault can be up to 200 characters.');
    await submitFault('x'.repeat(200));
    await expectText('Booked in as out of service');
  });

  test('drops a typed fault when the answer changes to Yes', async () => {
    await pressControl('radio', 'No');
    fireEvent.changeText(screen.getByLabelText('Fault'), 'Cracked lens');
    await pressControl('radio', 'Yes');
    await confirmDialog('Book in');
    await expectText('Booked in');
    fireEvent.changeText(screen.getByLabelText('Search all tools'), 'thermal');
    expect(
      screen.getByLabelText('Book out: Thermal Imaging Camera'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Cracked lens')).toBeNull();
  });
});

test('a flag shows on the tool, which stays with its holder', async () => {
  await openTools('manager', 'Mine');
  await pressControl('button', 'Flag: Thermal Imaging Camera');
  fireEvent.changeText(
    screen.getByLabelText('What needs attention?'),
    'Strap frayed',
  );
  await confirmDialog('Flag');
  await expectText('Tool flagged');
  expect(getToolCard('Thermal Imaging Camera')).toHaveTextContent(
    /You.*Strap frayed/,
  );
});

test('a typed note is still there after its dialog is closed', async () => {
  await openTools('manager', 'Mine');
  await pressControl('button', 'Flag: Thermal Imaging Camera');
  fireEvent.changeText(screen.getByLabelText('What needs attention?'), 'Strap');
  await pressControl('button', 'Cancel');
  await pressControl('button', 'Flag: Thermal Imaging Camera');
  expect(await screen.findByDisplayValue('Strap')).toBeOnTheScreen();
});

test('search finds a tool that is out, with its holder', async () => {
  await openTools('engineer', 'Mine');
  fireEvent.changeText(screen.getByLabelText('Search all tools'), 'flue');
  expect(getToolCard('Flue Gas Analyser')).toHaveTextContent(/Priya Nandra/);
});

test.each([
  ['an available tool', 'WR-106', 'Book out this tool?'],
  ['the user’s own tool', 'WR-101', 'Can it still be used?'],
  ['a colleague’s tool', 'WR-105', 'Already booked out'],
  ['a faulty tool', 'WR-114', 'Blade clamp will not lock'],
  ['an unknown tag', 'ZZ-999', 'No tools match'],
])('scanning %s (%s) shows "%s"', async (_description, value, expectedText) => {
  const { phone } = await openTools('engineer', 'Mine');
  await pressControl('button', 'Scan a barcode');
  await screen.findByLabelText('Close scanner');
  act(() => phone.presentLabels([{ type: 'code-128', value }]));
  await expectText(expectedText);
});

test('Book out warns of an overdue test', async () => {
  await openTools('manager', 'Mine');
  fireEvent(screen.getByLabelText('Search all tools'), 'submitEditing', {
    nativeEvent: { text: 'wr-106' },
  });
  await expectText('Test overdue');
});

test('an engineer cannot clear a fault or set the test date', async () => {
  await openTools('engineer', 'Out of service');
  expect(screen.queryByLabelText(/^Clear/)).toBeNull();
  await openToolDetail('Power Flushing Machine');
  await expectText('Booked in with a fault');
  expect(screen.queryByLabelText(/^Clear|^Test or calibration/)).toBeNull();
});

test('a manager returns a faulty tool to service', async () => {
  await openTools('manager', 'Out of service');
  await pressControl('button', 'Clear fault: Reciprocating Saw');
  await confirmDialog('Clear fault');
  await expectText('Back in service');
  expect(screen.queryByText('Blade clamp will not lock')).toBeNull();
});

describe('a tool’s history', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await openTools('manager', 'Mine'));
    await openToolDetail('Drain Inspection Camera');
  });

  test('records a cleared flag', async () => {
    await pressControl('button', /^Clear flag:/);
    await confirmDialog('Clear flag');
    await screen.findAllByText('Flag cleared');
    expect(screen.queryByLabelText(/^Clear flag/)).toBeNull();
    await expectText('Battery only lasts half an hour');
  });

  test('records a handover', async () => {
    await pressControl('button', /^Hand over/);
    await pressControl('radio', /Priya Nandra/);
    await confirmDialog('Hand over');
    await screen.findAllByText('Handed over to Priya Nandra');
    await expectText('Priya Nandra');
  });

  test('records a new test date', async () => {
    await pressControl('button', 'Test or calibration due: No date');
    await pickDate(phone, '2099-03-02');
    await expectText('Test date set to Mon 2 Mar 2099');
  });
});

test('setting the next test takes a tool off Manage’s list', async () => {
  const { phone } = await renderDemo();
  await pressControl('button', 'Manage');
  await pressControl('tab', /^Tools, /);
  await pressControl('button', 'Set next test: Digital Manometer');
  await pickDate(phone, '2099-03-02');
  await expectText('Test due Mon 2 Mar 2099');
  expect(screen.queryByText('WR-106')).toBeNull();
});
