import { canReturnTool, getDueStatus, isManager } from '@brimful/rules';
import {
  Card,
  LabelledValues,
  ListRow,
  SelectField,
  UnsentMark,
} from '../../components/index.js';
import { useCurrentUser, useIsUnsent, useToday } from '../../store/index.js';
import { CalendarIcon, TransferIcon } from '../../theme/icons.js';
import { formatDate } from '../../utils/formatTime.js';
import { DueDateDialog } from './DueDateDialog.js';
import { HandOverDialog } from './HandOverDialog.js';
import { ClearButtons, hasClearableNote } from './ToolButtons.js';
import { ToolSummary } from './ToolSummary.js';
import { DUE_DATE_LABEL } from './toolLabels.js';
import { useSaveDueDate } from './useSaveDueDate.js';

function ManagerControls({ tool, openDialog }) {
  const saveDueDate = useSaveDueDate(tool);
  return (
    <>
      {hasClearableNote(tool) && (
        <ClearButtons tool={tool} openDialog={openDialog} />
      )}
      <SelectField
        label={DUE_DATE_LABEL}
        icon={CalendarIcon}
        placeholder="No date"
        value={tool.dueDate && formatDate(tool.dueDate)}
        onPress={() => openDialog(DueDateDialog, tool)}
        onClear={() => saveDueDate(null)}
      />
    </>
  );
}

/** A near or past date is left to ToolAlerts. */
function DistantDueDate({ tool }) {
  const today = useToday();
  if (!tool.dueDate || getDueStatus(tool, today)) {
    return null;
  }
  return (
    <LabelledValues
      columns={1}
      pairs={[{ label: DUE_DATE_LABEL, value: formatDate(tool.dueDate) }]}
    />
  );
}

/** The part of the tool's detail above its history. */
export function ToolOverview({ tool, openDialog }) {
  const user = useCurrentUser();
  const isUnsent = useIsUnsent('tools', tool.id);
  return (
    <>
      <Card>
        <ToolSummary showsStatus tool={tool} />
        {isManager(user) ? (
          <ManagerControls tool={tool} openDialog={openDialog} />
        ) : (
          <DistantDueDate tool={tool} />
        )}
        {isUnsent && <UnsentMark />}
      </Card>
      {canReturnTool(user, tool) && (
        <Card flush>
          <ListRow
            icon={TransferIcon}
            title="Hand over"
            subtitle="Pass it straight to a colleague"
            onPress={() => openDialog(HandOverDialog, tool)}
          />
        </Card>
      )}
    </>
  );
}
