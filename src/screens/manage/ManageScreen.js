import { Screen, SubTabs } from '../../components/index.js';
import { useRows, useToday } from '../../store/index.js';
import { selectWaitingCounts } from '../../store/selectors/manage.js';
import { RequestApprovalList } from '../requests/RequestApprovalList.js';
import { ToolAttentionList } from '../tools/ToolAttentionList.js';
import { FleetList } from './fleet/FleetList.js';
import { JobList } from './jobs/JobList.js';
import { ReorderList } from './reorders/ReorderList.js';

const SECTIONS = {
  reorders: { label: 'Reorders', content: <ReorderList /> },
  requests: { label: 'Requests', content: <RequestApprovalList /> },
  tools: { label: 'Tools', content: <ToolAttentionList /> },
  jobs: { label: 'Jobs', content: <JobList /> },
  fleet: { label: 'Fleet', content: <FleetList /> },
};

export function ManageScreen({ navigation, route }) {
  const counts = useRows(selectWaitingCounts, useToday());
  const tabs = Object.entries(SECTIONS).map(([key, { label }]) => ({
    key,
    label,
    count: counts[key],
  }));
  return (
    <Screen title="Manage" onBack={navigation.goBack} scroll={false}>
      <SubTabs
        tabs={tabs}
        activeKey={route.params?.section ?? 'reorders'}
        onChange={section => navigation.setParams({ section })}
        renderTab={section => SECTIONS[section].content}
      />
    </Screen>
  );
}
