import { Card, CountBadge, ListRow } from '../../components/index.js';
import { useToday } from '../../store/index.js';
import { selectWaitingCounts } from '../../store/selectors/manage.js';
import { FlagIcon, ReorderIcon, VanIcon } from '../../theme/icons.js';
import { toManageSection, useOpenDestination } from './destinations.js';
import { useDeferredRows } from '../shared/useRowsWhileFocused.js';

const ROWS = [
  {
    section: 'reorders',
    icon: ReorderIcon,
    title: 'Lines to order',
    emptyTitle: 'Nothing to order',
  },
  {
    section: 'tools',
    icon: FlagIcon,
    title: 'Tools needing attention',
    emptyTitle: 'No tools need attention',
  },
  {
    section: 'fleet',
    icon: VanIcon,
    title: 'Vans not checked today',
    emptyTitle: 'No van checks due',
  },
];

/**
 * What waits for a manager, apart from requests, which have a status card. The
 * rows paint before their counts, so that the layout does not shift.
 */
export function WaitingCard() {
  const counts = useDeferredRows(selectWaitingCounts, useToday()) ?? {};
  const openDestination = useOpenDestination();
  return (
    <Card flush>
      {ROWS.map(({ section, icon, title, emptyTitle }) => (
        <ListRow
          key={section}
          icon={icon}
          tone={counts[section] === 0 ? 'success' : 'info'}
          title={counts[section] === 0 ? emptyTitle : title}
          trailing={<CountBadge count={counts[section]} />}
          onPress={() => openDestination(toManageSection(section))}
        />
      ))}
    </Card>
  );
}
