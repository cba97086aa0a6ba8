import { memo, useCallback, useDeferredValue, useState } from 'react';
import {
  Card,
  CardHeader,
  List,
  Screen,
  Text,
  Toolbar,
} from '../../components/index.js';
import { useCurrentVan, useItemList } from '../../store/index.js';
import { CatalogueIcon } from '../../theme/icons.js';
import { DEFAULT_RESULT_LIMIT } from '../../utils/search/SearchIndex.js';
import { NO_MATCHING_ITEMS } from '../shared/ItemOptionList.js';
import { ItemSearchField } from '../shared/ItemSearchField.js';
import { useScrollReset } from '../shared/useScrollReset.js';
import { LevelFreshness } from './LevelFreshness.js';
import { LevelSummary } from './LevelSummary.js';

const NO_ITEMS = {
  icon: CatalogueIcon,
  title: 'No items yet',
  message: 'Your office brings the catalogue in from the desk system.',
};

const ItemCard = memo(function ItemCard({ item, vanId, onOpen }) {
  return (
    <Card onPress={() => onOpen(item)}>
      <CardHeader title={item.name} subtitle={item.sku} />
      <LevelSummary item={item} vanId={vanId} />
    </Card>
  );
});

export function CatalogueScreen({ navigation }) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const { items, loadMore } = useItemList(query);
  const vanId = useCurrentVan()?.id;
  const listRef = useScrollReset(query);
  const isTruncated = query !== '' && items.length === DEFAULT_RESULT_LIMIT;

  const openItem = useCallback(
    item => navigation.navigate('ItemDetail', { itemId: item.id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <ItemCard item={item} vanId={vanId} onOpen={openItem} />,
    [vanId, openItem],
  );

  return (
    <Screen title="Catalogue" onBack={navigation.goBack} scroll={false}>
      <Toolbar>
        <ItemSearchField
          value={text}
          onChangeText={setText}
          onScanItem={({ item }) => openItem(item)}
        />
      </Toolbar>
      <List
        ref={listRef}
        data={items}
        renderItem={renderItem}
        onEndReached={loadMore}
        header={items.length > 0 && <LevelFreshness />}
        footer={
          isTruncated && (
            <Text variant="detail" muted>
              These are the closest matches. Add a size or a word to narrow them
              down.
            </Text>
          )
        }
        isOffline={false}
        empty={query === '' ? NO_ITEMS : NO_MATCHING_ITEMS}
      />
    </Screen>
  );
}
