import { useState } from 'react';
import { EmptyState, Screen, SubTabs } from '../../../components/index.js';
import { useRow } from '../../../store/index.js';
import { VanIcon } from '../../../theme/icons.js';
import { VanListEditor } from './VanListEditor.js';
import { VanSettings } from './VanSettings.js';

const TABS = [
  { key: 'list', label: 'Van list' },
  { key: 'settings', label: 'Drivers and loading' },
];

export function VanSetupScreen({ navigation, route }) {
  const van = useRow('vans', route.params.vanId);
  const [activeKey, setActiveKey] = useState('list');

  function renderTab(key) {
    return key === 'list' ? (
      <VanListEditor van={van} />
    ) : (
      <VanSettings van={van} />
    );
  }

  return (
    <Screen
      title={`Set up ${van?.reg ?? 'van'}`}
      onBack={navigation.goBack}
      scroll={!van?.active}
    >
      {van?.active ? (
        <SubTabs
          tabs={TABS}
          activeKey={activeKey}
          onChange={setActiveKey}
          renderTab={renderTab}
        />
      ) : (
        <EmptyState
          icon={VanIcon}
          tone="neutral"
          title="This van has left the fleet"
          message="Go back and choose another van."
        />
      )}
    </Screen>
  );
}
