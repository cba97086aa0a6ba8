import { useNavigation } from '@react-navigation/native';
import { canAccessArea } from '@brimful/rules';
import { Card, ListRow } from '../../components/index.js';
import { useCurrentUser } from '../../store/index.js';
import { CatalogueIcon, ManageIcon, RequestIcon } from '../../theme/icons.js';

const LINKS = [
  { route: 'Requests', area: 'requests', icon: RequestIcon },
  { route: 'Catalogue', area: 'catalogue', icon: CatalogueIcon },
  { route: 'Manage', area: 'manage', icon: ManageIcon },
];

/** Opens those of the user's areas that have no tab. */
export function AreaLinks() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <Card flush>
      {LINKS.filter(({ area }) => canAccessArea(role, area)).map(
        ({ route, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={route}
            onPress={() => navigation.navigate(route)}
          />
        ),
      )}
    </Card>
  );
}
