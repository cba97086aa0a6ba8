import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SubTabs, TextField } from '../../../src/components/index.js';
import { renderComponent } from '../../support/renderComponent.js';

const TABS = [
  { key: 'check', label: 'Check' },
  { key: 'load', label: 'Load' },
];

function DraftField({ label }) {
  const [text, setText] = useState('');
  return <TextField label={label} value={text} onChangeText={setText} />;
}

function ControlledTabs() {
  const [activeKey, setActiveKey] = useState('check');
  return (
    <SubTabs
      tabs={TABS}
      activeKey={activeKey}
      onChange={setActiveKey}
      renderTab={key => <DraftField label={`${key} note`} />}
    />
  );
}

beforeEach(() => {
  renderComponent(<ControlledTabs />);
  // TabView renders only the active scene until it has been measured.
  fireEvent(screen.getByLabelText('check note'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
});

test('only the active tab is exposed', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Load' }));
  expect(screen.getByLabelText('load note')).toBeOnTheScreen();
  expect(screen.queryByLabelText('check note')).toBeNull();
});

test('typed text survives a visit to another tab', () => {
  fireEvent.changeText(screen.getByLabelText('check note'), 'Two short');
  fireEvent.press(screen.getByRole('tab', { name: 'Load' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Check' }));
  expect(screen.getByLabelText('check note')).toHaveDisplayValue('Two short');
});
