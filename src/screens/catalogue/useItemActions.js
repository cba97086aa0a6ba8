import { canAccessArea, getLevelQuantity } from '@brimful/rules';
import { useCurrentUser, useCurrentVan, useRows } from '../../store/index.js';

/** Returns `{ label, route, params }` for each action that the user can take on `item`. */
export function useItemActions(item, packSize = 1) {
  const { role } = useCurrentUser();
  const van = useCurrentVan();
  const boxQuantity = useRows(selectBoxQuantity, van?.id, item.id);
  const vanParams = { vanId: van?.id, itemId: item.id, packSize };

  const actions = [];
  if (item.active && canAccessArea(role, 'requests')) {
    const params = { itemId: item.id };
    actions.push({ label: 'Request', route: 'RequestForm', params });
  }
  if (item.active && van) {
    actions.push({ label: 'Load', route: 'LoadPart', params: vanParams });
  }
  if (boxQuantity > 0) {
    actions.push({ label: 'Use', route: 'UsePart', params: vanParams });
  }
  return actions;
}

function selectBoxQuantity(rows, vanId, itemId) {
  return vanId ? getLevelQuantity(rows, vanId, itemId) : 0;
}
