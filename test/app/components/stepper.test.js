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

/** Returns the row's input. */
function renderRow(props) {
  renderComponent(<ControlledRow {...props} />);
  return screen.getByLabelText('Quantity of Elbow');
}

test.each([
  ['Increase', '', '1'],
  ['Decrease', '', '0'],
  ['Increase', '4', '5'],
  ['Decrease', '1.1', '0.1'],
])('%s on "%s" gives %s', (direction, initialText, expected) => {
  const input = renderRow({ initialText, unit: 'm' });
  fireEvent.press(screen.getByLabelText(`${direction} Quantity of Elbow`));
  expect(input).toHaveDisplayValue(expected);
});

test.each(['0', '0.5'])('Decrease is disabled at %s', initialText => {
  renderRow({ initialText, unit: 'm' });
  expect(screen.getByLabelText(/^Decrease/)).toBeDisabled();
});

test.each([
  ['1.5', 'Enter a whole number for this item.'],
  ['100000', 'The most you can enter is 99,999.'],
])('%s stays as typed, with an error', (text, expectedError) => {
  const input = renderRow();
  fireEvent.changeText(input, text);
  expect(input).toHaveDisplayValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test.each([
  ['each', 'numeric'],
  ['m', 'decimal'],
])('unit "%s" gets the %s keypad', (unit, expected) => {
  expect(renderRow({ unit })).toHaveProp('inputMode', expected);
});

test('a read-only row cannot be edited', () => {
  const input = renderRow({ initialText: '3', readOnly: true });
  expect(input).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button')).toBeNull();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
