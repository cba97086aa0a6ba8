import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StepperRow } from '../../../src/components/index.js';
import { renderComponent } from '../../support/renderComponent.js';

function ControlledRow({ initialText = '', unit = 'each', ...rowProps }) {
  const [text, setText] = useState(initialText);
  return (
    <StepperRow
      title="Elbow"
      unit={unit}
      value={text}
      onChangeText={setText}
      onToggleTick={() => setText('6')}
      {...rowProps}
    />
  );
}

function renderRow(props) {
  const onCommit = jest.fn();
  renderComponent(<ControlledRow onCommit={onCommit} {...props} />);
  return { onCommit, input: screen.getByLabelText('Quantity of Elbow') };
}

function enterText(input, text) {
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}

test.each([
  ['Increase', '', 1],
  ['Decrease', '', 0],
  ['Increase', '4', 5],
  ['Decrease', '1.1', 0.1],
])('%s on "%s" commits %d', (direction, initialText, expected) => {
  const { onCommit } = renderRow({ initialText, unit: 'm' });
  fireEvent.press(screen.getByLabelText(`${direction} Quantity of Elbow`));
  expect(onCommit.mock.calls).toEqual([[expected]]);
});

test.each(['0', '0.5'])('Decrease is disabled at %s', initialText => {
  renderRow({ initialText, unit: 'm' });
  expect(screen.getByLabelText(/^Decrease/)).toBeDisabled();
});

test('a keystroke does not commit', () => {
  const { input, onCommit } = renderRow();
  fireEvent.changeText(input, '1');
  expect(onCommit).not.toHaveBeenCalled();
});

test('Enter followed by blur commits once', () => {
  const { input, onCommit } = renderRow();
  fireEvent.changeText(input, '12');
  fireEvent(input, 'submitEditing');
  fireEvent(input, 'blur');
  expect(onCommit.mock.calls).toEqual([[12]]);
});

test('unmounting commits typed text', () => {
  const { input, onCommit } = renderRow();
  fireEvent.changeText(input, '7');
  screen.unmount();
  expect(onCommit.mock.calls).toEqual([[7]]);
});

test('text that the parent replaced is not committed', () => {
  const { input, onCommit } = renderRow();
  fireEvent.changeText(input, '2');
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent(input, 'blur');
  expect(onCommit.mock.calls).toEqual([[6]]);
});

test('a cleared field commits null, not 0', () => {
  const { input, onCommit } = renderRow({ initialText: '3' });
  enterText(input, '');
  expect(onCommit.mock.calls).toEqual([[null]]);
});

test.each([
  ['1.5', 'Enter a whole number for this item.'],
  ['100000', 'The most you can enter is 99,999.'],
])('%s stays as typed, with an error and no commit', (text, expectedError) => {
  const { input, onCommit } = renderRow();
  enterText(input, text);
  expect(input).toHaveDisplayValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(onCommit).not.toHaveBeenCalled();
});

test.each([
  ['each', 'numeric'],
  ['m', 'decimal'],
])('unit "%s" gets the %s keypad', (unit, expected) => {
  expect(renderRow({ unit }).input).toHaveProp('inputMode', expected);
});

test('a read-only row cannot be edited', () => {
  const { input } = renderRow({ initialText: '3', readOnly: true });
  expect(input).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button')).toBeNull();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
