import { formatQuantity } from '@brimful/rules';
import { LabelledValues } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectLevelSummary } from '../../store/selectors/catalogue.js';

/** An item's levels in the shop, the yard and the van `vanId`, on one line. */
export function LevelSummary({ item, vanId }) {
  const levels = useRows(selectLevelSummary, item.id, vanId);
  const pairs = levels.map(({ label, quantity }) => ({
    label,
    value: quantity > 0 ? formatQuantity(quantity, item.unit) : 'None',
    tone: quantity > 0 ? undefined : 'neutral',
  }));
  return <LabelledValues columns={Math.max(pairs.length, 2)} pairs={pairs} />;
}
