import { canAccessArea } from '@brimful/rules';
import {
  Avatar,
  Card,
  ListRow,
  Screen,
  SectionHeading,
} from '../../components/index.js';
import {
  useCompany,
  useCurrentUser,
  useRefresh,
  useSession,
  useUnsavedChanges,
} from '../../store/index.js';
import { CatalogueIcon, ManageIcon, RequestIcon } from '../../theme/icons.js';
import { ROLE_LABELS } from '../../utils/roleLabels.js';
import { AccountSettings } from './AccountSettings.js';
import { CameraRefusalNotice } from './CameraRefusalNotice.js';
import { ChangeCard } from './ChangeCard.js';
import { DemoSettings } from './DemoSettings.js';
import { SyncStatusCard } from './SyncStatusCard.js';

const MAX_INLINE_CHANGE_COUNT = 3;

const LINKS = [
  { route: 'Requests', area: 'requests', icon: RequestIcon },
  { route: 'Catalogue', area: 'catalogue', icon: CatalogueIcon },
  { route: 'Manage', area: 'manage', icon: ManageIcon },
];

export function MoreScreen({ navigation }) {
  const { displayName, role } = useCurrentUser();
  const company = useCompany();
  const { demoRole } = useSession();
  const { refresh } = useRefresh();
  const changes = useUnsavedChanges();
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('SyncQueue'),
  };

  return (
    <Screen title="More" onRefresh={refresh}>
      <Card flush>
        <ListRow
          leading={<Avatar large name={displayName} />}
          title={displayName}
          subtitle={`${ROLE_LABELS[role]}\n${company.name}`}
        />
      </Card>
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
      <CameraRefusalNotice />

      <SectionHeading
        title="Sync queue"
        action={changes.length > MAX_INLINE_CHANGE_COUNT && seeAllAction}
      />
      <SyncStatusCard />
      {changes.slice(0, MAX_INLINE_CHANGE_COUNT).map(change => (
        <ChangeCard key={change.id} change={change} />
      ))}

      {demoRole ? <DemoSettings /> : <AccountSettings />}
    </Screen>
  );
}
