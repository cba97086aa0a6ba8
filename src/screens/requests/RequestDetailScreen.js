import { canEditRequest, isManager } from '@brimful/rules';
import {
  Button,
  Card,
  EmptyState,
  Footer,
  ListRow,
  Screen,
  SectionHeading,
} from '../../components/index.js';
import { useCurrentUser, useRefresh, useRow } from '../../store/index.js';
import { isRequestOpen } from '../../store/selectors/requests.js';
import { CatalogueIcon, EditIcon, RequestIcon } from '../../theme/icons.js';
import { RequestSummary } from './RequestSummary.js';
import { RequestTimeline } from './RequestTimeline.js';
import { StatusButtons } from './StatusButtons.js';
import { useStatusChange } from './useStatusChange.js';

function StatusFooter({ request }) {
  const { changeStatus, dialog } = useStatusChange();
  return (
    <>
      <Footer>
        <StatusButtons request={request} changeStatus={changeStatus} />
      </Footer>
      {dialog}
    </>
  );
}

export function RequestDetailScreen({ navigation, route }) {
  const { requestId } = route.params;
  const request = useRow('requests', requestId);
  const user = useCurrentUser();
  const { refresh } = useRefresh();

  if (!request) {
    return (
      <Screen title="Request" onBack={navigation.goBack}>
        <EmptyState
          icon={RequestIcon}
          tone="neutral"
          title="Request not found"
          message="If it was not saved, the reason is in More."
        />
      </Screen>
    );
  }

  const canChangeStatus = isManager(user) && isRequestOpen(request);
  const editButton = (
    <Button
      compact
      variant="outlined"
      icon={EditIcon}
      label="Edit request"
      onPress={() => navigation.navigate('RequestForm', { requestId })}
    />
  );
  return (
    <Screen
      title="Request"
      onBack={navigation.goBack}
      onRefresh={refresh}
      footer={canChangeStatus && <StatusFooter request={request} />}
    >
      <Card actions={canEditRequest(user, request) && editButton}>
        <RequestSummary request={request} />
      </Card>
      <SectionHeading title="Progress" />
      <Card>
        <RequestTimeline request={request} />
      </Card>
      <Card flush>
        <ListRow
          icon={CatalogueIcon}
          title="See stock levels"
          onPress={() =>
            navigation.navigate('ItemDetail', { itemId: request.itemId })
          }
        />
      </Card>
    </Screen>
  );
}
