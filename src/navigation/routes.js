import { canAccessArea } from '@brimful/rules';
import { MoreScreen } from '../screens/more/MoreScreen.js';
import { SyncQueueScreen } from '../screens/more/SyncQueueScreen.js';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen.js';
import { RequestFormScreen } from '../screens/requests/RequestFormScreen.js';
import { RequestsScreen } from '../screens/requests/RequestsScreen.js';
import { ToolDetailScreen } from '../screens/tools/ToolDetailScreen.js';
import { ToolsScreen } from '../screens/tools/ToolsScreen.js';
import { MoreIcon, ToolIcon } from '../theme/icons.js';

// A route with an `area` exists only for the roles that AREA_ROLES lists.

/** In display order: Home, Counts, Van, Tools, More. */
export const TAB_ROUTES = [
  { name: 'Tools', component: ToolsScreen, icon: ToolIcon, area: 'tools' },
  { name: 'More', component: MoreScreen, icon: MoreIcon },
];

/** Screens that open over the tabs. */
export const STACK_ROUTES = [
  { name: 'ToolDetail', component: ToolDetailScreen, area: 'tools' },
  { name: 'Requests', component: RequestsScreen, area: 'requests' },
  { name: 'RequestForm', component: RequestFormScreen, area: 'requests' },
  { name: 'RequestDetail', component: RequestDetailScreen, area: 'requests' },
  { name: 'SyncQueue', component: SyncQueueScreen },
];

export function filterRoutesByRole(routes, role) {
  return routes.filter(({ area }) => !area || canAccessArea(role, area));
}
