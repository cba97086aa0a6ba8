import { ITEM_SEARCH_LABEL } from './ItemOptionList.js';
import { WedgeSearchField } from './WedgeSearchField.js';
import { useItemScanning } from './useItemScanning.js';

/**
 * A search field that calls `onScanItem({ item, packSize, source })`. The item
 * may be retired; `source` is 'camera' or 'keyboard'. It opens modals, so it
 * cannot be used inside one. Other props, including `ref`, go to the input.
 */
export function ItemSearchField({
  label = ITEM_SEARCH_LABEL,
  onScanItem,
  ...fieldProps
}) {
  const { scanProps, modal } = useItemScanning(onScanItem);
  return (
    <>
      <WedgeSearchField label={label} {...scanProps} {...fieldProps} />
      {modal}
    </>
  );
}
