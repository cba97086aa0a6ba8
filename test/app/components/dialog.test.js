import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  DemoContext,
  Dialog,
  FullScreenModal,
  OptionDialog,
  Screen,
} from '../../../src/components/index.js';
import { renderComponent } from '../../support/renderComponent.js';

jest.useFakeTimers();

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

function SiblingDialogs({ isFirstVisible }) {
  return (
    <>
      <Dialog visible={isFirstVisible} title="First" />
      <Dialog title="Second" />
    </>
  );
}

test('Android back closes a dialog', () => {
  const onClose = jest.fn();
  renderComponent(<Dialog title="Use part" onClose={onClose} />);
  pressAndroidBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android back closes only the overlay', () => {
  const closeModal = jest.fn();
  const closeOverlay = jest.fn();
  renderComponent(
    <FullScreenModal
      title="Scan"
      onClose={closeModal}
      overlay={<Dialog title="Link barcode" onClose={closeOverlay} />}
    />,
  );
  pressAndroidBack();
  expect(closeOverlay).toHaveBeenCalledTimes(1);
  expect(closeModal).not.toHaveBeenCalled();
});

test('an overlay shares the native Modal of its parent', () => {
  renderComponent(<Dialog title="Parent" overlay={<Dialog title="Child" />} />);
  expect(screen.getByText('Child')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('an overlay hides its parent from screen readers', () => {
  renderComponent(<Dialog title="Parent" overlay={<Dialog title="Child" />} />);
  expect(screen.queryByText('Parent')).toBeNull();
});

test('a sibling dialog waits until the first is dismissed', () => {
  renderComponent(<SiblingDialogs isFirstVisible />);
  expect(screen.queryByText('Second')).toBeNull();

  screen.rerender(<SiblingDialogs isFirstVisible={false} />);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])('with busy=%s, a press confirms %d times', (busy, expectedCallCount) => {
  const onPress = jest.fn();
  renderComponent(
    <Dialog title="Use part" confirm={{ label: 'Save', onPress, busy }} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('OptionDialog reports the chosen value', () => {
  const onSelect = jest.fn();
  renderComponent(
    <OptionDialog
      title="Load from"
      options={[{ value: 'yard', label: 'Yard' }]}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Yard' }));
  expect(onSelect).toHaveBeenCalledWith('yard');
});

test.each(Object.entries({ Screen, Dialog, FullScreenModal }))(
  '%s shows the Demo banner during the demo',
  (name, Container) => {
    renderComponent(
      <DemoContext value>
        <Container title={name} />
      </DemoContext>,
    );
    expect(screen.getByText('Demo')).toBeOnTheScreen();
  },
);
