import { act, fireEvent, screen } from '@testing-library/react-native';
import { pickDate } from '../../support/pickDate.js';
import {
  expectText,
  pressControl,
  renderDemo,
} from '../../support/renderDemo.js';

const STATUS_BUTTON_LABEL = /^(Approve|Reject|Mark \w+):/;

async function openRequests(role) {
  const testDevice = await renderDemo({ role });
  await pressControl('tab', 'More');
  await pressControl('button', 'Requests');
  return testDevice;
}

async function openRequest(role, sku) {
  const testDevice = await openRequests(role);
  fireEvent.press(await screen.findByText(sku));
  await screen.findByText('Progress');
  return testDevice;
}

function listStatusButtons() {
  return screen
    .queryAllByRole('button', { name: STATUS_BUTTON_LABEL })
    .map(({ props }) => props.accessibilityLabel.split(':')[0]);
}

test('the list is filtered by status', async () => {
  await openRequests('manager');
  await pressControl('radio', /^Rejected/);
  expect(screen.getAllByText('Quantity')).toHaveLength(1);
  await expectText('Spares for the van');
});

test('a new request needs an item', async () => {
  await openRequests('manager');
  await pressControl('button', 'New request');
  await pressControl('button', 'Raise request');
  await expectText('Choose an item.');
});

describe('editing a raised request', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await openRequest('manager', 'TPK-01'));
    await pressControl('button', 'Edit request');
  });

  async function submitQuantity(text) {
    fireEvent.changeText(screen.getByLabelText('Quantity'), text);
    await act(async () =>
      fireEvent.press(screen.getByLabelText('Save changes')),
    );
  }

  test('refuses each invalid quantity with its own sentence', async () => {
    for (const [text, expectedError] of [
      ['100000', 'The most you can enter is 99,999.'],
      ['1.5', 'Enter a whole number for this item.'],
      ['0', 'Enter more than 0.'],
      ['', 'Enter a quantity.'],
    ]) {
      await submitQuantity(text);
      await expectText(expectedError);
    }
  });

  test('accepts the quantity 99999', async () => {
    await submitQuantity('99999');
    await expectText('99,999 each');
  });

  test('saves the needed-by date', async () => {
    await pressControl('button', /^Needed by:/);
    await pickDate(phone, '2099-03-02');
    await pressControl('button', 'Save changes');
    await screen.findByText('Progress');
    await expectText('Mon 2 Mar 2099');
  });

  test('keeps a typed note unless the user chooses to discard it', async () => {
    fireEvent.changeText(screen.getByLabelText('Note'), 'Brushed steel');
    await pressControl('button', 'Back');
    await pressControl('button', 'Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Brushed steel');
    await pressControl('button', 'Back');
    await pressControl('button', 'Discard');
    await screen.findByText('Progress');
    expect(screen.queryByText('Brushed steel')).toBeNull();
    await pressControl('button', 'Edit request');
    expect(screen.getByLabelText('Note')).not.toHaveDisplayValue(
      'Brushed steel',
    );
  });
});

test('an approved request cannot be edited', async () => {
  await openRequest('engineer', 'MDP-25');
  expect(screen.queryByLabelText('Edit request')).toBeNull();
});

test('a manager cannot edit a colleague’s request', async () => {
  await openRequest('manager', 'IMM-27');
  expect(screen.queryByLabelText('Edit request')).toBeNull();
});

test('an engineer cannot change a status', async () => {
  await openRequest('engineer', 'IMM-27');
  expect(listStatusButtons()).toEqual([]);
});

test('a manager is offered only the next statuses', async () => {
  await openRequest('manager', 'IMM-27');
  for (const expectedLabels of [
    ['Reject', 'Approve'],
    ['Mark picked'],
    ['Mark fulfilled'],
  ]) {
    expect(listStatusButtons()).toEqual(expectedLabels);
    await act(async () =>
      fireEvent.press(screen.getByText(expectedLabels.at(-1))),
    );
  }
  expect(listStatusButtons()).toEqual([]);
});

test('a confirmed rejection joins the timeline with who and when', async () => {
  await openRequest('manager', 'IMM-27');
  await pressControl('button', /^Reject:/);
  expect(screen.queryByText('Rejected')).toBeNull();
  fireEvent.press(await screen.findByLabelText('Reject'));
  await expectText(/^Joanne Wrenfield · Today \d\d:\d\d$/);
});
