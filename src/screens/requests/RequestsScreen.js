import { memo, useMemo, useState } from 'react';
import {
  FilterChips,
  Footer,
  List,
  Screen,
  Toolbar,
} from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectRequests } from '../../store/selectors/requests.js';
import { AddIcon, RequestIcon } from '../../theme/icons.js';
import { RequestCard } from './RequestCard.js';
import { STATUS_TAGS } from './requestLabels.js';

const ALL_STATUSES = 'all';
const NO_REQUESTS_STATE = {
  icon: RequestIcon,
  title: 'No requests yet',
  message:
    'Ask the office for stock that you need, and follow its progress here.',
};

const MemoizedRequestCard = memo(RequestCard);

function renderRequest({ item }) {
  return <MemoizedRequestCard request={item} />;
}

function filterByStatus(requests, status) {
  return status === ALL_STATUSES
    ? requests
    : requests.filter(request => request.status === status);
}

function listFilterOptions(requests) {
  return [ALL_STATUSES, ...Object.keys(STATUS_TAGS)].map(status => ({
    value: status,
    label: STATUS_TAGS[status]?.label ?? 'All',
    count: filterByStatus(requests, status).length,
  }));
}

export function RequestsScreen({ navigation }) {
  const requests = useRows(selectRequests);
  const [status, setStatus] = useState(ALL_STATUSES);
  const shownRequests = useMemo(
    () => filterByStatus(requests, status),
    [requests, status],
  );
  const noMatchState = {
    icon: RequestIcon,
    tone: 'neutral',
    title: `No ${status} requests`,
    action: { label: 'Show all', onPress: () => setStatus(ALL_STATUSES) },
  };

  function handleNewRequest() {
    // Another filter would hide the new request on return.
    setStatus(ALL_STATUSES);
    navigation.navigate('RequestForm');
  }

  return (
    <Screen
      title="Requests"
      scroll={false}
      onBack={navigation.goBack}
      footer={
        <Footer
          primary={{
            label: 'New request',
            icon: AddIcon,
            onPress: handleNewRequest,
          }}
        />
      }
    >
      {requests.length > 0 && (
        <Toolbar>
          <FilterChips
            label="Status"
            options={listFilterOptions(requests)}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <List
        key={status}
        data={shownRequests}
        renderItem={renderRequest}
        empty={requests.length === 0 ? NO_REQUESTS_STATE : noMatchState}
      />
    </Screen>
  );
}
