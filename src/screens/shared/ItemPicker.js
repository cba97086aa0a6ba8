import { useState } from 'react';
import { FullScreenModal, Notice, Toolbar } from '../../components/index.js';
import { ITEM_SEARCH_LABEL, ItemOptionList } from './ItemOptionList.js';
import { WedgeSearchField } from './WedgeSearchField.js';
import { useItemScanning } from './useItemScanning.js';

function OpenItemPicker({
  title = 'Choose an item',
  ids,
  getDetail,
  onSelect,
  onClose,
}) {
  const [text, setText] = useState('');
  const [warning, setWarning] = useState(null);
  const { scanProps, modal } = useItemScanning(handleScanItem);

  function selectItem(item, packSize = 1) {
    onClose();
    onSelect(item, { packSize });
  }

  function handleScanItem({ item, packSize }) {
    if (ids && !new Set(ids).has(item.id)) {
      setWarning(`${item.name} isn’t in this list.`);
    } else if (!ids && !item.active) {
      setWarning(`${item.name} is no longer stocked.`);
    } else {
      selectItem(item, packSize);
    }
  }

  function handleChangeText(nextText) {
    setText(nextText);
    setWarning(null);
  }

  return (
    <FullScreenModal title={title} onClose={onClose} overlay={modal}>
      <Toolbar>
        <WedgeSearchField
          label={ITEM_SEARCH_LABEL}
          value={text}
          onChangeText={handleChangeText}
          {...scanProps}
        />
        {warning && <Notice tone="warning" message={warning} />}
      </Toolbar>
      <ItemOptionList
        text={text}
        ids={ids}
        getDetail={getDetail}
        onSelect={selectItem}
      />
    </FullScreenModal>
  );
}

/**
 * Picks an active item, or one of `ids` (a memoised Set or array). A tap or a
 * scan calls `onClose()` and then `onSelect(item, { packSize })`.
 * `getDetail(item)` returns text to show after the SKU.
 */
export function ItemPicker({ visible = true, ...pickerProps }) {
  return visible ? <OpenItemPicker {...pickerProps} /> : null;
}
