import { fireEvent, screen } from '@testing-library/react-native';
import { ErrorBoundary, Text } from '../../../src/components/index.js';
import { renderComponent } from '../../support/renderComponent.js';

function ThrowingScreen() {
  throw new Error('Expected test failure');
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderComponent(
    <ErrorBoundary>
      <ThrowingScreen />
    </ErrorBoundary>,
  );
});

afterEach(() => console.error.mockRestore());

test('a rendering error shows an explanation', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Restart mounts the children again', () => {
  screen.rerender(
    <ErrorBoundary>
      <Text>Home</Text>
    </ErrorBoundary>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Restart Brimful' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
