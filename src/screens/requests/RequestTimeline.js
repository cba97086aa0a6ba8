import { REQUEST_TRANSITIONS } from '@brimful/rules';
import { Timeline } from '../../components/index.js';
import { useCompany, useGetNow, useRows } from '../../store/index.js';
import { selectTimelineEntries } from '../../store/selectors/requests.js';
import { formatDateTime } from '../../utils/formatTime.js';
import { STATUS_TAGS } from './requestLabels.js';

/** The statuses that follow `status` if the request is not rejected. */
function listUpcomingStatuses(status) {
  const nextStatus = REQUEST_TRANSITIONS[status].find(
    candidate => candidate !== 'rejected',
  );
  return nextStatus ? [nextStatus, ...listUpcomingStatuses(nextStatus)] : [];
}

export function RequestTimeline({ request }) {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const entries = useRows(selectTimelineEntries, request);
  const pastSteps = entries.map(({ status, displayName, at }) => ({
    title: STATUS_TAGS[status].label,
    detail: `${displayName} · ${formatDateTime(at, timeZone, getNow())}`,
    state: status === 'rejected' ? 'stopped' : 'done',
  }));
  const upcomingSteps = listUpcomingStatuses(request.status).map(status => ({
    title: STATUS_TAGS[status].label,
    state: 'upcoming',
  }));
  return <Timeline steps={[...pastSteps, ...upcomingSteps]} />;
}
