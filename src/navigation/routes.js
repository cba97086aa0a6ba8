import { canAccessArea } from '@brimful/rules';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen.js';
import { ItemDetailScreen } from '../screens/catalogue/ItemDetailScreen.js';
import { CountReviewScreen } from '../screens/counts/CountReviewScreen.js';
import { CountSheetScreen } from '../screens/counts/CountSheetScreen.js';
import { CountsScreen } from '../screens/counts/CountsScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { ManageScreen } from '../screens/manage/ManageScreen.js';
import { VanSetupScreen } from '../screens/manage/fleet/VanSetupScreen.js';
import { MoreScreen } from '../screens/more/MoreScreen.js';
import { SyncQueueScreen } from '../screens/more/SyncQueueScreen.js';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen.js';
import { RequestFormScreen } from '../screens/requests/RequestFormScreen.js';
import { RequestsScreen } from '../screens/requests/RequestsScreen.js';
import { ToolDetailScreen } from '../screens/tools/ToolDetailScreen.js';
import { ToolsScreen } from '../screens/tools/ToolsScreen.js';
import { LoadPartScreen } from '../screens/van/LoadPartScreen.js';
import { UsePartScreen } from '../screens/van/UsePartScreen.js';
import { VanDetailScreen } from '../screens/van/VanDetailScreen.js';
import { VanScreen } from '../screens/van/VanScreen.js';
import {
  CountIcon,
  HomeIcon,
  MoreIcon,
  ToolIcon,
  VanIcon,
} from '../theme/icons.js';

// A route with an `area` exists only for the roles that AREA_ROLES lists.

/** In display order: Home, Counts, Van, Tools, More. */
export const TAB_ROUTES = [
  { name: 'Home', component: HomeScreen, icon: HomeIcon },
  { name: 'Counts', component: CountsScreen, icon: CountIcon, area: 'counts' },
  { name: 'Van', component: VanScreen, icon: VanIcon, area: 'van' },
  { name: 'Tools', component: ToolsScreen, icon: ToolIcon, area: 'tools' },
  { name: 'More', component: MoreScreen, icon: MoreIcon },
];

/** Screens that open over the tabs. */
export const STACK_ROUTES = [
  { name: 'CountSheet', component: CountSheetScreen, area: 'counts' },
  { name: 'CountReview', component: CountReviewScreen, area: 'counts' },
  { name: 'VanDetail', component: VanDetailScreen, area: 'van' },
  { name: 'UsePart', component: UsePartScreen, area: 'van' },
  { name: 'LoadPart', component: LoadPartScreen, area: 'van' },
  { name: 'Catalogue', component: CatalogueScreen, area: 'catalogue' },
  { name: 'ItemDetail', component: ItemDetailScreen, area: 'catalogue' },
  { name: 'ToolDetail', component: ToolDetailScreen, area: 'tools' },
  { name: 'Requests', component: RequestsScreen, area: 'requests' },
  { name: 'RequestForm', component: RequestFormScreen, area: 'requests' },
  { name: 'RequestDetail', component: RequestDetailScreen, area: 'requests' },
  { name: 'Manage', component: ManageScreen, area: 'manage' },
  { name: 'VanSetup', component: VanSetupScreen, area: 'manage' },
  { name: 'SyncQueue', component: SyncQueueScreen },
];

export function filterRoutesByRole(routes, role) {
  return routes.filter(({ area }) => !area || canAccessArea(role, area));
}
