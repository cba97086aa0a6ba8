import { List } from '../../../components/index.js';
import { PartRow } from './PartRow.js';

function getItemId(line) {
  return line.itemId;
}

/**
 * Editable PartLines. `updateLines` takes a function of the current lines.
 * `source` is the shop or yard of a load. Other props go to List.
 */
export function PartList({
  vanId,
  source,
  lines,
  updateLines,
  refusedItemId,
  lineError,
  ...listProps
}) {
  function renderLine({ item: { itemId, text } }) {
    return (
      <PartRow
        vanId={vanId}
        source={source}
        itemId={itemId}
        text={text}
        error={itemId === refusedItemId ? lineError : null}
        updateLines={updateLines}
      />
    );
  }

  return (
    <List
      {...listProps}
      data={lines}
      keyExtractor={getItemId}
      renderItem={renderLine}
    />
  );
}
