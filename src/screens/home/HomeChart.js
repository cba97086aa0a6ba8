import { BarChartCard } from '../../components/index.js';
import {
  useCompany,
  useCurrentUser,
  useCurrentVan,
  useToday,
} from '../../store/index.js';
import {
  selectCountBars,
  selectReorderAgeBars,
  selectVanUseBars,
} from '../../store/selectors/homeCharts.js';
import { toManageSection, toTab, useOpenDestination } from './destinations.js';
import { useDeferredRows } from '../shared/useRowsWhileFocused.js';

const CHARTS_BY_ROLE = {
  engineer: {
    title: 'Parts used',
    subtitle: 'Entries a day, last 7 days',
    emptyMessage: 'Parts used from this van will show here, day by day.',
    selectBars: selectVanUseBars,
    destination: toTab('Van', { section: 'history' }),
  },
  stores: {
    title: 'Items counted',
    subtitle: 'All locations, last 7 days',
    emptyMessage: 'Start a stock take, and each day’s counting will show here.',
    selectBars: selectCountBars,
    destination: toTab('Counts'),
  },
  manager: {
    title: 'Still to order',
    subtitle: 'Lines, by how long they have waited',
    emptyMessage:
      'Nothing to order. Parts show here when a van falls below its full level.',
    selectBars: selectReorderAgeBars,
    destination: toManageSection('reorders'),
  },
};

function DeferredChart({ selectBars, destination, vanId, ...cardProps }) {
  const { timeZone } = useCompany();
  const bars = useDeferredRows(selectBars, useToday(), timeZone, vanId);
  const openDestination = useOpenDestination();
  if (!bars) {
    return null;
  }
  return (
    <BarChartCard
      bars={bars}
      onPress={() => openDestination(destination)}
      {...cardProps}
    />
  );
}

export function HomeChart() {
  const { role } = useCurrentUser();
  const van = useCurrentVan();
  if (role === 'engineer' && !van) {
    return null;
  }
  return <DeferredChart key={role} vanId={van?.id} {...CHARTS_BY_ROLE[role]} />;
}
