import { useState } from 'react';
import { EmptyState, Footer, Screen, SubTabs } from '../../components/index.js';
import { useCurrentVan, useRow, useRows } from '../../store/index.js';
import { selectItemLevels } from '../../store/selectors/catalogue.js';
import { BarcodeList } from './BarcodeList.js';
import { ItemActionButtons } from './ItemActionButtons.js';
import { LevelList } from './LevelList.js';
import { MovementList } from './MovementList.js';
import { useItemActions } from './useItemActions.js';

const TABS = [
  { key: 'levels', label: 'Levels' },
  { key: 'movements', label: 'Movements' },
  { key: 'barcodes', label: 'Barcodes' },
];

function ItemDetail({ item, navigation }) {
  const vanId = useCurrentVan()?.id;
  const levels = useRows(selectItemLevels, item.id, vanId);
  const actions = useItemActions(item);
  const [activeKey, setActiveKey] = useState('levels');
  const [locationId, setLocationId] = useState(null);
  const isLocationListed = levels.some(
    ({ location }) => location.id === locationId,
  );

  function showMovements(location) {
    setLocationId(location.id);
    setActiveKey('movements');
  }

  const contentByTab = {
    levels: (
      <LevelList
        item={item}
        levels={levels}
        vanId={vanId}
        onOpenLocation={showMovements}
      />
    ),
    movements: (
      <MovementList
        item={item}
        levels={levels}
        locationId={isLocationListed ? locationId : null}
        onLocationChange={setLocationId}
      />
    ),
    barcodes: <BarcodeList item={item} />,
  };

  return (
    <Screen
      title={item.name}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        actions.length > 0 && (
          <Footer>
            <ItemActionButtons
              actions={actions}
              onNavigate={navigation.navigate}
            />
          </Footer>
        )
      }
    >
      <SubTabs
        tabs={TABS}
        activeKey={activeKey}
        onChange={setActiveKey}
        renderTab={key => contentByTab[key]}
      />
    </Screen>
  );
}

export function ItemDetailScreen({ navigation, route }) {
  const item = useRow('items', route.params.itemId);
  if (!item) {
    return (
      <Screen title="Item" onBack={navigation.goBack}>
        <EmptyState
          title="This item is no longer in the catalogue"
          message="Go back and search for another."
        />
      </Screen>
    );
  }
  return <ItemDetail key={item.id} item={item} navigation={navigation} />;
}
