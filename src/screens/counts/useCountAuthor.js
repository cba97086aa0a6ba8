import {
  useCompany,
  useCurrentUser,
  useGetNow,
  useRow,
} from '../../store/index.js';
import { formatDateTime } from '../../utils/formatTime.js';

/** Returns who made `count` and when: "You · Today 09:14". */
export function useCountAuthor({ countedBy, countedAt }) {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const { displayName } = useRow('users', countedBy);
  const name = countedBy === useCurrentUser().id ? 'You' : displayName;
  return `${name} · ${formatDateTime(countedAt, timeZone, getNow())}`;
}
