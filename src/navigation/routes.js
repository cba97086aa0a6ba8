import { canAccessArea } from '@brimful/rules';
import { MoreScreen } from '../screens/more/MoreScreen.js';
import { SyncQueueScreen } from '../screens/more/SyncQueueScreen.js';
import { MoreIcon } from '../theme/icons.js';

// A route with an `area` exists only for the roles that AREA_ROLES lists.

/** In display order: Home, Counts, Van, Tools, More. */
export const TAB_ROUTES = [
  { name: 'More', component: MoreScreen, icon: MoreIcon },
];

/** Screens that open over the tabs. */
export const STACK_ROUTES = [{ name: 'SyncQueue', component: SyncQueueScreen }];

export function filterRoutesByRole(routes, role) {
  return routes.filter(({ area }) => !area || canAccessArea(role, area));
}
