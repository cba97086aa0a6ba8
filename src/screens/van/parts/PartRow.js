import { getLevelQuantity } from '@brimful/rules';
import { memo } from 'react';
import { StepperRow, Text } from '../../../components/index.js';
import { useRows } from '../../../store/index.js';
import { selectBoxLine } from '../../../store/selectors/vans.js';
import { formatBoxQuantity, formatItemQuantity } from '../formatBoxQuantity.js';
import { removePartLine, setPartLineText } from './partLines.js';

const UNKNOWN_LINE = {
  item: { name: 'Unknown item', unit: '' },
  inBox: 0,
  fullQty: null,
};

function SourceLevel({ source, item }) {
  const quantity = useRows(getLevelQuantity, source.id, item.id);
  return (
    <Text variant="detail" muted>
      In {source.kind}: {formatItemQuantity(item, quantity)}
    </Text>
  );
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
  return (
    <StepperRow
      title={item.name}
      subtitle={item.sku}
      detail={`In box: ${formatBoxQuantity(boxLine)}`}
      unit={item.unit}
      value={text}
      error={error}
      onChangeText={typedText =>
        updateLines(lines => setPartLineText(lines, itemId, typedText))
      }
      onRemove={() => updateLines(lines => removePartLine(lines, itemId))}
    >
      {source && item.id && <SourceLevel source={source} item={item} />}
    </StepperRow>
  );
});
