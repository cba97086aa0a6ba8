import { List, Screen } from '../../components/index.js';
import { useUnsavedChanges } from '../../store/index.js';
import { SyncedIcon } from '../../theme/icons.js';
import { ChangeCard } from './ChangeCard.js';
import { SyncStatusCard } from './SyncStatusCard.js';

const EMPTY_STATE = {
  icon: SyncedIcon,
  tone: 'success',
  title: 'Nothing waiting',
  message:
    'Anything you enter with no signal waits here, and is sent when signal returns.',
};

function renderChange({ item }) {
  return <ChangeCard change={item} />;
}

export function SyncQueueScreen({ navigation }) {
  const changes = useUnsavedChanges();
  return (
    <Screen title="Sync queue" onBack={navigation.goBack} scroll={false}>
      <List
        data={changes}
        // The queue is the phone's own, so it is never out of date.
        isOffline={false}
        renderItem={renderChange}
        header={<SyncStatusCard />}
        empty={EMPTY_STATE}
      />
    </Screen>
  );
}
