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
import { ROLE_LABELS } from '../../utils/roleLabels.js';
import { AccountSettings } from './AccountSettings.js';
import { AreaLinks } from './AreaLinks.js';
import { CameraRefusalNotice } from './CameraRefusalNotice.js';
import { ChangeCard } from './ChangeCard.js';
import { DemoSettings } from './DemoSettings.js';
import { SyncStatusCard } from './SyncStatusCard.js';

const MAX_INLINE_CHANGE_COUNT = 3;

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
      {demoRole && <DemoSettings />}
      <AreaLinks />
      <CameraRefusalNotice />

      <SectionHeading
        title="Sync queue"
        action={changes.length > MAX_INLINE_CHANGE_COUNT && seeAllAction}
      />
      <SyncStatusCard />
      {changes.slice(0, MAX_INLINE_CHANGE_COUNT).map(change => (
        <ChangeCard key={change.id} change={change} />
      ))}

      {!demoRole && <AccountSettings />}
    </Screen>
  );
}
