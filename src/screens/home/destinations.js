import { useNavigation } from '@react-navigation/native';

// A destination is `{ name, params? }`, naming a route of the root stack.

export function toTab(screen, params) {
  return { name: 'Tabs', params: { screen, params } };
}

export function toManageSection(section) {
  return { name: 'Manage', params: { section } };
}

/** Returns `openDestination(destination)`. */
export function useOpenDestination() {
  const navigation = useNavigation();
  // React Navigation ignores a nested `params` object that it has already handled.
  return ({ name, params }) => navigation.navigate(name, { ...params });
}
