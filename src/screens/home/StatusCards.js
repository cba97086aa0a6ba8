import { canAccessArea, getRowKey, isManager } from '@brimful/rules';
import { Grid, StatusCard } from '../../components/index.js';
import {
  useCompany,
  useCurrentUser,
  useCurrentVan,
  useRow,
  useRows,
  useSyncStatus,
  useToday,
} from '../../store/index.js';
import { selectTakes } from '../../store/selectors/counts.js';
import { selectOpenRequests } from '../../store/selectors/requests.js';
import { selectToolsHeld } from '../../store/selectors/tools.js';
import {
  CountIcon,
  RequestIcon,
  ToolIcon,
  VanCheckIcon,
} from '../../theme/icons.js';
import { formatClockTime } from '../../utils/formatTime.js';
import { summarizeSync } from '../more/syncSummary.js';
import { toManageSection, toTab, useOpenDestination } from './destinations.js';
import { useDeferredRows } from '../shared/useRowsWhileFocused.js';

function LinkedStatusCard({ destination, ...cardProps }) {
  const openDestination = useOpenDestination();
  return (
    <StatusCard onPress={() => openDestination(destination)} {...cardProps} />
  );
}

function summarizeVanCheck(van, check, timeZone) {
  if (!van) {
    return { value: 'No van', tone: 'neutral', detail: 'None assigned' };
  }
  if (!check) {
    return { value: 'Not done', tone: 'warning', detail: 'Due today' };
  }
  const detail = `Checked at ${formatClockTime(check.at, timeZone)}`;
  return check.shortCount > 0
    ? { value: `${check.shortCount} short`, tone: 'warning', detail }
    : { value: 'All there', tone: 'success', detail };
}

function VanCheckCard() {
  const van = useCurrentVan();
  const { timeZone } = useCompany();
  const date = useToday();
  const check = useRow(
    'vanChecks',
    van && getRowKey('vanChecks', { vanId: van.id, date }),
  );
  return (
    <LinkedStatusCard
      label="Van check"
      icon={VanCheckIcon}
      destination={toTab('Van', { section: 'check' })}
      {...summarizeVanCheck(van, check, timeZone)}
    />
  );
}

function describeOpenRequests(requests) {
  const raisedCount = requests.filter(
    ({ status }) => status === 'raised',
  ).length;
  if (raisedCount > 0) {
    return `${raisedCount} awaiting approval`;
  }
  return requests.length > 0 ? 'All approved' : 'Nothing waiting';
}

function OpenRequestsCard() {
  const requests = useDeferredRows(selectOpenRequests);
  const destination = isManager(useCurrentUser())
    ? toManageSection('requests')
    : { name: 'Requests' };
  return (
    <LinkedStatusCard
      label="Open requests"
      icon={RequestIcon}
      value={requests?.length ?? '–'}
      detail={requests ? describeOpenRequests(requests) : 'Loading…'}
      destination={destination}
    />
  );
}

function ToolsHeldCard() {
  const tools = useRows(selectToolsHeld, useCurrentUser().id);
  return (
    <LinkedStatusCard
      label="Tools held"
      icon={ToolIcon}
      value={tools.length}
      detail={tools.length > 0 ? 'Booked out to you' : 'None booked out'}
      destination={toTab('Tools', { section: 'mine' })}
    />
  );
}

function OpenTakesCard() {
  const openTakes = useRows(selectTakes).filter(take => take.status === 'open');
  return (
    <LinkedStatusCard
      label="Open counts"
      icon={CountIcon}
      value={openTakes.length}
      detail={openTakes.length > 0 ? 'Being counted' : 'None in progress'}
      destination={toTab('Counts')}
    />
  );
}

function PendingSyncCard() {
  const { label, icon, tone, count } = useSyncStatus(summarizeSync);
  return (
    <LinkedStatusCard
      label="Pending sync"
      icon={icon}
      tone={tone}
      value={count}
      detail={label}
      destination={{ name: 'SyncQueue' }}
    />
  );
}

export function StatusCards() {
  const { role } = useCurrentUser();
  return (
    <Grid minCellWidth={104}>
      {canAccessArea(role, 'van') && <VanCheckCard />}
      {canAccessArea(role, 'requests') && <OpenRequestsCard />}
      {canAccessArea(role, 'tools') && <ToolsHeldCard />}
      {role === 'stores' && <OpenTakesCard />}
      <PendingSyncCard />
    </Grid>
  );
}
