import { CountIcon, SuccessIcon } from '../../theme/icons.js';
import { NO_MATCHING_ITEMS } from '../shared/ItemOptionList.js';

const FILTER_TITLES = {
  uncounted: 'Everything is counted',
  conflicts: 'Nothing is counted twice',
  recounts: 'Nothing needs a recount',
  variances: 'No variances',
};

/** Returns the EmptyState props for a sheet that lists no items. */
export function getSheetEmptyState(take, { isSearching, filter }) {
  if (isSearching) {
    return NO_MATCHING_ITEMS;
  }
  if (filter !== 'all') {
    return { icon: SuccessIcon, tone: 'success', title: FILTER_TITLES[filter] };
  }
  if (take.status !== 'open') {
    return {
      icon: CountIcon,
      title: 'Nothing was counted',
      message: 'No stock level changed.',
    };
  }
  return {
    icon: CountIcon,
    title:
      take.kind === 'spot' ? 'Nothing counted yet' : 'No stock is listed here',
    message: 'Search the catalogue for an item, then enter how many you have.',
  };
}
