import { getLevelQuantity } from '@brimful/rules';
import { memo } from 'react';
import { StepperRow } from '../../../components/index.js';
import { useRows } from '../../../store/index.js';
import { selectBoxLine } from '../../../store/selectors/vans.js';
import {
  describeBoxQuantity,
  formatItemQuantity,
} from '../formatBoxQuantity.js';
import { removePartLine, setPartLineText } from './partLines.js';

const UNKNOWN_LINE = {
  item: { name: 'Unknown item', unit: '' },
  inBox: 0,
  fullQty: null,
};

function describeSourceLevel(rows, source, item) {
  if (!source || !item.id) {
    return null;
  }
  const quantity = getLevelQuantity(rows, source.id, item.id);
  return `${formatItemQuantity(item, quantity)} in ${source.kind}`;
}

export const PartRow = memo(function PartRow({
  vanId,
  source,
  itemId,
  text,
  error,
  updateLines,
}) {
  const boxLine = useRows(selectBoxLine, vanId, itemId) ?? UNKNOWN_LINE;
  const { item } = boxLine;
  const sourceLevel = useRows(describeSourceLevel, source, item);
  return (
    <StepperRow
      title={item.name}
      subtitle={item.sku}
      note={sourceLevel}
      detail={describeBoxQuantity(boxLine)}
      unit={item.unit}
      value={text}
      error={error}
      onChangeText={typedText =>
        updateLines(lines => setPartLineText(lines, itemId, typedText))
      }
      onRemove={() => updateLines(lines => removePartLine(lines, itemId))}
    />
  );
});
