import { formatQuantity } from '@brimful/rules';
import { LabelledValues, Text } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectLevelSummary } from '../../store/selectors/catalogue.js';

/** An item's levels in the shop, the yard and the van `vanId`, on one line. */
export function LevelSummary({ item, vanId }) {
  const levels = useRows(selectLevelSummary, item.id, vanId);
  const pairs = levels.map(({ label, quantity }) => ({
    label,
    value:
      quantity > 0 ? (
        formatQuantity(quantity, item.unit)
      ) : (
        <Text muted>None</Text>
      ),
  }));
  return <LabelledValues columns={Math.max(pairs.length, 2)} pairs={pairs} />;
}
