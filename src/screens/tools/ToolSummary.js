import { CardHeader, LabelledValues, Tag } from '../../components/index.js';
import {
  useCompany,
  useCurrentUser,
  useGetNow,
  useRow,
} from '../../store/index.js';
import { formatDateTime } from '../../utils/formatTime.js';
import { ToolAlerts } from './ToolAlerts.js';
import { getToolStatusTag } from './toolLabels.js';

function OpenLoan({ tool }) {
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const holder = useRow('users', tool.holderId);
  const loan = useRow('toolLoans', tool.loanId);
  return (
    <LabelledValues
      pairs={[
        holder && {
          label: 'With',
          value: holder.id === user.id ? 'You' : holder.displayName,
        },
        loan && {
          label: 'Since',
          value: formatDateTime(loan.outAt, timeZone, getNow()),
        },
      ]}
    />
  );
}

/** A tool's name, tag, holder and alerts, for the body of a Card or Dialog. */
export function ToolSummary({ tool, showsStatus = false }) {
  return (
    <>
      <CardHeader
        title={tool.name}
        subtitle={tool.assetTag}
        accessory={showsStatus && <Tag {...getToolStatusTag(tool)} />}
      />
      {tool.status === 'out' && <OpenLoan tool={tool} />}
      <ToolAlerts tool={tool} />
    </>
  );
}
