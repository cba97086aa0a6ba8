import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePickerDialog } from '../../../src/device/DatePickerDialog.js';
import { DeviceProvider } from '../../../src/device/DeviceContext.js';
import { createTestDevice } from '../../support/createTestDevice.js';
import { renderComponent } from '../../support/renderComponent.js';

/** `selectDay` taps a day and confirms; `getInitialDate` is the date first shown. */
const driver = Platform.select({
  android: {
    getInitialDate: phone => phone.getPrompt().value,
    selectDay: (phone, day) => act(async () => phone.answerPrompt(day)),
    dismissDialog: phone => act(async () => phone.answerPrompt(null)),
  },
  ios: {
    getInitialDate: () => screen.getByTestId('calendar').props.value,
    async selectDay(_phone, day) {
      fireEvent(screen.getByTestId('calendar'), 'selectDay', day);
      await act(async () => fireEvent.press(screen.getByText('Set date')));
    },
    dismissDialog: () =>
      act(async () => fireEvent.press(screen.getByText('Cancel'))),
  },
});

function TestDialog({ device, ...props }) {
  return (
    <DeviceProvider device={device}>
      <DatePickerDialog title="Needed by" {...props} />
    </DeviceProvider>
  );
}

function renderDialog(props) {
  const { device, phone } = createTestDevice();
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  renderComponent(<TestDialog device={device} {...handlers} {...props} />);
  return { device, phone, ...handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['2027-03-28', '2027-10-31', '2028-02-29'])(
  'returns the selected day %s',
  async day => {
    const { phone, onSelect } = renderDialog({ value: '2027-01-15' });
    await driver.selectDay(phone, day);
    expect(onSelect.mock.calls).toEqual([[day]]);
  },
);

describe.each(['00:01', '23:59'])('at %s local time', time => {
  beforeEach(() => jest.setSystemTime(new Date(`2027-01-15T${time}`)));

  test('opens on today', () => {
    const { phone } = renderDialog();
    expect(driver.getInitialDate(phone).getDate()).toBe(15);
  });

  test('today can be selected', async () => {
    const { phone, onSelect } = renderDialog({ minimumDate: '2027-01-15' });
    await driver.selectDay(phone, '2027-01-15');
    expect(onSelect.mock.calls).toEqual([['2027-01-15']]);
  });
});

test('opens on minimumDate when value is earlier', () => {
  const { phone } = renderDialog({
    value: '2027-01-02',
    minimumDate: '2027-01-15',
  });
  expect(driver.getInitialDate(phone).getDate()).toBe(15);
});

test('dismissal selects nothing', async () => {
  const { phone, onSelect, onDismiss } = renderDialog({ value: '2027-01-15' });
  await driver.dismissDialog(phone);
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

test('new callbacks apply without reopening the dialog', async () => {
  const { device, phone } = renderDialog();
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  screen.rerender(<TestDialog device={device} {...handlers} />);
  await driver.selectDay(phone, '2031-05-06');
  expect(handlers.onSelect).toHaveBeenCalledTimes(1);
  expect(handlers.onDismiss).not.toHaveBeenCalled();
});
