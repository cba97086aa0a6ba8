import { fireEvent, screen } from '@testing-library/react-native';
import {
  List,
  ListStatusContext,
  Text,
} from '../../../src/components/index.js';
import { renderComponent } from '../../support/renderComponent.js';

function renderList(props, status = {}) {
  renderComponent(
    <ListStatusContext value={status}>
      <List
        data={[]}
        empty={{ title: 'No tools' }}
        renderItem={({ item }) => <Text>{item.name}</Text>}
        {...props}
      />
    </ListStatusContext>,
  );
}

test('an empty list shows its empty state', () => {
  renderList();
  expect(screen.getByText('No tools')).toBeOnTheScreen();
});

test('a loading list does not claim to be empty', () => {
  renderList({}, { isLoading: true });
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
  expect(screen.queryByText('No tools')).toBeNull();
});

test('a list that is loading while offline says that it waits for signal', () => {
  renderList({}, { isLoading: true, isOffline: true });
  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
});

test('an error offers a retry', () => {
  const onRetry = jest.fn();
  renderList({ error: 'The server did not answer.', onRetry });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('an error keeps the loaded rows', () => {
  renderList({ data: [{ id: '1', name: 'Drill' }], error: 'No answer.' });
  expect(screen.getByText('No answer.')).toBeOnTheScreen();
  expect(screen.getByText('Drill')).toBeOnTheScreen();
});
