import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, SectionHeading } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectOpenRequests } from '../../store/selectors/requests.js';
import { RequestIcon } from '../../theme/icons.js';
import { spacing } from '../../theme/tokens.js';
import { RequestCard } from './RequestCard.js';
import { StatusButtons } from './StatusButtons.js';
import { useStatusChange } from './useStatusChange.js';

const HEADINGS_BY_STATUS = {
  raised: 'To approve',
  approved: 'To pick',
  picked: 'To fulfil',
};
const EMPTY_STATE = {
  icon: RequestIcon,
  tone: 'success',
  title: 'No requests waiting',
  message: 'A request shows here from when it is raised until it is fulfilled.',
};

/** A manager's list of open requests, grouped by their next step. */
export function RequestApprovalList() {
  const requests = useRows(selectOpenRequests);
  const { changeStatus, dialog } = useStatusChange();
  const renderRequest = useCallback(
    ({ item: request, index }) => (
      <View style={styles.row}>
        {request.status !== requests[index - 1]?.status && (
          <SectionHeading title={HEADINGS_BY_STATUS[request.status]} />
        )}
        <RequestCard
          request={request}
          actions={
            <StatusButtons
              compact
              request={request}
              changeStatus={changeStatus}
            />
          }
        />
      </View>
    ),
    [requests, changeStatus],
  );
  return (
    <>
      <List data={requests} renderItem={renderRequest} empty={EMPTY_STATE} />
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
