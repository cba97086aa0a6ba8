import { useState } from 'react';
import { Dialog, ListRow } from '../../../components/index.js';
import { useDevice } from '../../../device/DeviceContext.js';
import { useRows } from '../../../store/index.js';
import { selectJobParts } from '../../../store/selectors/manage.js';
import { ShareIcon } from '../../../theme/icons.js';
import { RowQuantity } from '../RowQuantity.js';
import { SHARE_FAILED_MESSAGE, formatJobParts } from '../shareableText.js';

export function JobPartsDialog({ job, onClose }) {
  const { shareText } = useDevice();
  const parts = useRows(selectJobParts, job);
  const [shareOutcome, setShareOutcome] = useState(null);

  async function handleShare() {
    setShareOutcome(await shareText(formatJobParts(job, parts)));
  }

  return (
    <Dialog
      flush
      title={`Parts on ${job.jobRef}`}
      error={shareOutcome === 'failed' && SHARE_FAILED_MESSAGE}
      cancelLabel="Close"
      confirm={{ label: 'Share', icon: ShareIcon, onPress: handleShare }}
      onClose={onClose}
    >
      {parts.map(({ item, qty }) => (
        <ListRow
          key={item.id}
          title={item.name}
          subtitle={item.sku}
          trailing={<RowQuantity quantity={qty} unit={item.unit} />}
        />
      ))}
    </Dialog>
  );
}
