import { useRowReader } from '../../../store/index.js';
import { selectBoxLine } from '../../../store/selectors/vans.js';
import { ItemPicker } from '../../shared/ItemPicker.js';
import { describeBoxQuantity } from '../formatBoxQuantity.js';
import { addPart } from './partLines.js';

/** Adds a picked item, or a scanned pack of it, to PartLines. */
export function PartPicker({
  title,
  vanId,
  ids,
  updateLines,
  onAdded,
  onClose,
}) {
  const rows = useRowReader();

  function getDetail(item) {
    const line = selectBoxLine(rows, vanId, item.id);
    const isCarried = line && (line.inBox > 0 || line.fullQty !== null);
    return isCarried ? describeBoxQuantity(line) : null;
  }

  function handleSelect(item, { packSize }) {
    updateLines(lines => addPart(lines, item, packSize));
    onAdded();
  }

  return (
    <ItemPicker
      title={title}
      ids={ids}
      getDetail={getDetail}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
