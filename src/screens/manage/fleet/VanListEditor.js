import { memo, useState } from 'react';
import { formatQuantity } from '@brimful/rules';
import {
  Footer,
  List,
  ListRow,
  StepperRowHeader,
  Toolbar,
  UnsentMark,
  showToast,
} from '../../../components/index.js';
import { useIsUnsent, useItemList, useRows } from '../../../store/index.js';
import { selectVanListItemIds } from '../../../store/selectors/fleet.js';
import { selectBoxLine } from '../../../store/selectors/vans.js';
import { AddIcon, SearchIcon, VanCheckIcon } from '../../../theme/icons.js';
import { formatCount } from '../../../utils/formatText.js';
import { ItemPicker } from '../../shared/ItemPicker.js';
import { ItemSearchField } from '../../shared/ItemSearchField.js';
import { CardSegment } from '../CardSegment.js';
import { RowQuantity } from '../RowQuantity.js';
import { FullLevelDialog } from './FullLevelDialog.js';

const EMPTY_LIST_STATE = {
  icon: VanCheckIcon,
  title: 'No van list yet',
  message:
    'Add the items that this van should carry, each with its full level.',
};
const NO_MATCH_STATE = {
  icon: SearchIcon,
  tone: 'neutral',
  title: 'Not on this van list',
  message: 'Try other words, or tap Add item to search the catalogue.',
};

const VanListRow = memo(function VanListRow({
  vanId,
  item,
  isFirst,
  isLast,
  onEdit,
}) {
  const { fullQty, inBox } = useRows(selectBoxLine, vanId, item.id);
  const isUnsent = useIsUnsent('vanListItems', { vanId, itemId: item.id });
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={item.name}
        subtitle={`${item.sku} · ${formatQuantity(inBox)} in the box`}
        trailing={<RowQuantity quantity={fullQty} unit={item.unit} />}
        onPress={() => onEdit(item)}
      >
        {isUnsent && <UnsentMark />}
      </ListRow>
    </CardSegment>
  );
});

export function VanListEditor({ van }) {
  const [searchText, setSearchText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [itemToEdit, setItemToEdit] = useState(null);
  const itemIds = useRows(selectVanListItemIds, van.id);
  const { items } = useItemList(searchText, { ids: itemIds });
  const isListed = item => itemIds.includes(item.id);

  function handleScanItem({ item }) {
    if (item.active || isListed(item)) {
      setItemToEdit(item);
    } else {
      showToast(`${item.name} is no longer stocked.`, { tone: 'warning' });
    }
  }

  function handlePickItem(item) {
    // The search could hide the item once it is added.
    setSearchText('');
    setItemToEdit(item);
  }

  function renderItem({ item, index }) {
    return (
      <VanListRow
        vanId={van.id}
        item={item}
        isFirst={index === 0}
        isLast={index === items.length - 1}
        onEdit={setItemToEdit}
      />
    );
  }

  return (
    <>
      <Toolbar>
        <ItemSearchField
          label="Search the van list"
          value={searchText}
          onChangeText={setSearchText}
          onScanItem={handleScanItem}
        />
      </Toolbar>
      <List
        data={items}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        header={
          items.length > 0 && (
            <StepperRowHeader
              itemLabel={formatCount(items.length, 'item')}
              quantityLabel="Full level"
            />
          )
        }
        empty={itemIds.length > 0 ? NO_MATCH_STATE : EMPTY_LIST_STATE}
      />
      <Footer
        primary={{
          label: 'Add item',
          icon: AddIcon,
          onPress: () => setIsPickerOpen(true),
        }}
      />
      <ItemPicker
        visible={isPickerOpen}
        title="Add to the van list"
        getDetail={item => (isListed(item) ? 'Already on the list' : '')}
        onSelect={handlePickItem}
        onClose={() => setIsPickerOpen(false)}
      />
      {itemToEdit && (
        <FullLevelDialog
          van={van}
          item={itemToEdit}
          onClose={() => setItemToEdit(null)}
        />
      )}
    </>
  );
}
