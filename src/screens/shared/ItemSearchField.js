import { ITEM_SEARCH_LABEL } from './ItemOptionList.js';
import { WedgeSearchField } from './WedgeSearchField.js';
import { useItemScanning } from './useItemScanning.js';

/**
 * A search field that calls `onScanItem({ item, packSize })` for a scanned item,
 * which may be retired. It opens modals, so it cannot be used inside one.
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
