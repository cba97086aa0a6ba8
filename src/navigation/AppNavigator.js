import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import {
  ActiveTabContext,
  BrandBarSlotContext,
  ListStatusContext,
  TabBarContext,
} from '../components/index.js';
import { showUnsavedCount } from '../screens/counts/showUnsavedCount.js';
import { QueueBadge } from '../screens/more/QueueBadge.js';
import { RefusalDialog } from '../screens/more/RefusalDialog.js';
import {
  useCountDraftSaver,
  useCurrentUser,
  useRefresh,
  useSearchIndexing,
  useSyncStatus,
} from '../store/index.js';
import { colors } from '../theme/tokens.js';
import { TabBar } from './TabBar.js';
import { STACK_ROUTES, TAB_ROUTES, filterRoutesByRole } from './routes.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };
const QUEUE_BADGE = <QueueBadge />;

function renderTabBar(props) {
  return <TabBar {...props} />;
}

function ActiveTabProvider({ children }) {
  return <ActiveTabContext value={useIsFocused()}>{children}</ActiveTabContext>;
}

function renderTabLayout({ children }) {
  return <ActiveTabProvider>{children}</ActiveTabProvider>;
}

function TabNavigator() {
  const { role } = useCurrentUser();
  return (
    <TabBarContext value={true}>
      <Tab.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderTabLayout}
        tabBar={renderTabBar}
      >
        {filterRoutesByRole(TAB_ROUTES, role).map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </TabBarContext>
  );
}

function ListStatusProvider({ children }) {
  const isOffline = useSyncStatus(status => status.isOffline);
  const { refresh } = useRefresh();
  const listStatus = useMemo(
    () => ({ isOffline, onRefresh: refresh }),
    [isOffline, refresh],
  );
  return <ListStatusContext value={listStatus}>{children}</ListStatusContext>;
}

export function AppNavigator() {
  const { role } = useCurrentUser();
  useSearchIndexing();
  useCountDraftSaver(showUnsavedCount);
  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <ListStatusProvider>
        <BrandBarSlotContext value={QUEUE_BADGE}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {filterRoutesByRole(STACK_ROUTES, role).map(
              ({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ),
            )}
          </Stack.Navigator>
        </BrandBarSlotContext>
      </ListStatusProvider>
      <RefusalDialog />
    </NavigationContainer>
  );
}
