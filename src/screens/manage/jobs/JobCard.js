import { memo } from 'react';
import { describeItemQuantity } from '@brimful/rules';
import {
  Card,
  CardHeader,
  Icon,
  UnsentMark,
} from '../../../components/index.js';
import {
  useCompany,
  useGetNow,
  useIsUnsent,
  useRows,
} from '../../../store/index.js';
import { selectJobParts } from '../../../store/selectors/manage.js';
import { ChevronRightIcon } from '../../../theme/icons.js';
import { colors } from '../../../theme/tokens.js';
import { formatCount } from '../../../utils/formatText.js';
import { formatDateTime } from '../../../utils/formatTime.js';
import { LinePreview } from '../LinePreview.js';

function describePart({ item, qty }) {
  return describeItemQuantity(item, qty);
}

export const JobCard = memo(function JobCard({ job, onOpen }) {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const parts = useRows(selectJobParts, job);
  const isUnsent = useIsUnsent('jobs', job.jobKey);
  return (
    <Card onPress={() => onOpen(job.jobKey)}>
      <CardHeader
        title={job.jobRef}
        subtitle={`${formatCount(parts.length, 'line')} · ${formatDateTime(job.lastUsedAt, timeZone, getNow())}`}
        accessory={<Icon icon={ChevronRightIcon} color={colors.slate} />}
      />
      <LinePreview lines={parts} describeLine={describePart} />
      {isUnsent && <UnsentMark />}
    </Card>
  );
});
