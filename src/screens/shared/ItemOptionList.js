import { Card, List, ListRow } from '../../components/index.js';
import { useItemList } from '../../store/index.js';
import { SearchIcon } from '../../theme/icons.js';
import { useScrollReset } from './useScrollReset.js';

export const ITEM_SEARCH_LABEL = 'Name, SKU or barcode';

export const NO_MATCHING_ITEMS = {
  icon: SearchIcon,
  title: 'No items match',
  message: 'Try fewer words, the size, or the SKU.',
};
const NO_ITEMS = {
  title: 'No items',
  message: 'There is nothing to choose from yet.',
};

/** The items that match `text`, as rows to choose from. */
export function ItemOptionList({ text, ids, getDetail, onSelect }) {
  const { items, loadMore } = useItemList(text, { ids });
  const listRef = useScrollReset(text);

  function renderItem({ item }) {
    return (
      <Card flush>
        <ListRow
          title={item.name}
          subtitle={[item.sku, getDetail?.(item)].filter(Boolean).join(' · ')}
          onPress={() => onSelect(item)}
        />
      </Card>
    );
  }

  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderItem}
      onEndReached={loadMore}
      empty={text.trim() === '' ? NO_ITEMS : NO_MATCHING_ITEMS}
    />
  );
}
