import { useMemo, useState } from 'react';
import { Button, SubTabs } from '../../components/index.js';
import { useCurrentUser, useRows } from '../../store/index.js';
import {
  selectToolsByStatus,
  selectToolsHeld,
  selectToolsHeldByOthers,
} from '../../store/selectors/tools.js';
import { PeopleIcon, SuccessIcon, ToolIcon } from '../../theme/icons.js';
import { ToolList } from './ToolList.js';

const NO_FAULTS_STATE = {
  icon: SuccessIcon,
  tone: 'success',
  title: 'Nothing out of service',
  message:
    'A tool booked in with a fault waits here until a manager clears it.',
};

function AvailableTools({ userId }) {
  const availableTools = useRows(selectToolsByStatus, 'available');
  const toolsWithOthers = useRows(selectToolsHeldByOthers, userId);
  const [showsOthers, setShowsOthers] = useState(false);
  const tools = useMemo(
    () =>
      showsOthers ? [...availableTools, ...toolsWithOthers] : availableTools,
    [availableTools, toolsWithOthers, showsOthers],
  );
  const toggleButton = (
    <Button
      compact
      variant="plain"
      icon={PeopleIcon}
      label={`${showsOthers ? 'Hide' : 'Show'} ${toolsWithOthers.length} out with others`}
      onPress={() => setShowsOthers(!showsOthers)}
    />
  );
  return (
    <ToolList
      showsStatus
      tools={tools}
      footer={toolsWithOthers.length > 0 && toggleButton}
      empty={{
        icon: ToolIcon,
        title: 'No tools available',
        message:
          'Tools show here when they are booked in, or when your office adds them.',
      }}
    />
  );
}

/** Mine, Available and Out of service. */
export function ToolSections({ section, onChange }) {
  const { id: userId } = useCurrentUser();
  const heldTools = useRows(selectToolsHeld, userId);
  const faultyTools = useRows(selectToolsByStatus, 'out_of_service');
  const contentBySection = {
    mine: (
      <ToolList
        tools={heldTools}
        empty={{
          icon: ToolIcon,
          title: 'You have no tools out',
          message: 'Tools that you book out show here until you book them in.',
          action: {
            label: 'See available tools',
            onPress: () => onChange('available'),
          },
        }}
      />
    ),
    available: <AvailableTools userId={userId} />,
    outOfService: <ToolList tools={faultyTools} empty={NO_FAULTS_STATE} />,
  };
  return (
    <SubTabs
      tabs={[
        { key: 'mine', label: 'Mine', count: heldTools.length },
        { key: 'available', label: 'Available' },
        {
          key: 'outOfService',
          label: 'Out of service',
          count: faultyTools.length,
        },
      ]}
      activeKey={section}
      onChange={onChange}
      renderTab={key => contentBySection[key]}
    />
  );
}
