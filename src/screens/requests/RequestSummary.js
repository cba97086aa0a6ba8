import { formatQuantity, isManager } from '@brimful/rules';
import {
  CardHeader,
  LabelledValues,
  Tag,
  Text,
  UnsentMark,
} from '../../components/index.js';
import {
  useCurrentUser,
  useIsUnsent,
  useRow,
  useRows,
  useToday,
} from '../../store/index.js';
import {
  isRequestOpen,
  selectQuantityInStores,
} from '../../store/selectors/requests.js';
import { formatRelativeDate } from '../../utils/formatTime.js';
import { STATUS_TAGS } from './requestLabels.js';

function getNeededByPair(request, today) {
  const label = 'Needed by';
  if (!request.neededBy) {
    return { label, value: 'No date' };
  }
  const day = formatRelativeDate(request.neededBy, today);
  return isRequestOpen(request) && request.neededBy < today
    ? { label, value: `${day} (late)`, tone: 'danger' }
    : { label, value: day };
}

function getStockPair(quantityInStores, request, unit) {
  const label = 'In stores';
  const value = formatQuantity(quantityInStores, unit);
  return quantityInStores < request.qty
    ? { label, value: `${value} (short)`, tone: 'warning' }
    : { label, value };
}

/** A request's item, status, figures and note, for the body of a Card. */
export function RequestSummary({ request, maxNoteLines }) {
  const user = useCurrentUser();
  const today = useToday();
  const item = useRow('items', request.itemId);
  const requester = useRow('users', request.userId);
  const quantityInStores = useRows(selectQuantityInStores, request.itemId);
  const isUnsent = useIsUnsent('requests', request.id);
  const managerPairs = [
    { label: 'Raised by', value: requester.displayName },
    isRequestOpen(request) &&
      getStockPair(quantityInStores, request, item.unit),
  ];
  return (
    <>
      <CardHeader
        title={item.name}
        subtitle={item.sku}
        accessory={<Tag {...STATUS_TAGS[request.status]} />}
      />
      <LabelledValues
        pairs={[
          { label: 'Quantity', value: formatQuantity(request.qty, item.unit) },
          getNeededByPair(request, today),
          ...(isManager(user) ? managerPairs : []),
        ]}
      />
      {request.note && (
        <Text muted numberOfLines={maxNoteLines}>
          {request.note}
        </Text>
      )}
      {isUnsent && <UnsentMark />}
    </>
  );
}
