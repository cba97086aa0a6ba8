import { useState } from 'react';
import { formatQuantity } from '@brimful/rules';
import { Footer, showToast } from '../../../components/index.js';
import { useDevice } from '../../../device/DeviceContext.js';
import { useCompany, useToday } from '../../../store/index.js';
import { formatDate } from '../../../utils/formatTime.js';
import { SHARE_FAILED_MESSAGE, formatReorderList } from '../shareableText.js';
import { MarkOrderedDialog } from './MarkOrderedDialog.js';
import { pickSelectedGroups } from './useLineSelection.js';

/** Shares or marks the selected lines of `groups`, or all of them if none is selected. */
export function ReorderFooter({
  groups,
  grouping,
  selectedQuantities,
  onSelect,
}) {
  const { shareText } = useDevice();
  const company = useCompany();
  const today = useToday();
  const [linesToConfirm, setLinesToConfirm] = useState(null);
  const selectedGroups = pickSelectedGroups(groups, selectedQuantities);
  const hasSelection = selectedGroups.length > 0;
  const targetGroups = hasSelection ? selectedGroups : groups;
  const targetLines = targetGroups.flatMap(group => group.lines);

  async function handleShare() {
    const title = `${company.name} reorder list, ${formatDate(today)}`;
    const outcome = await shareText(
      formatReorderList({ title, groups: targetGroups, grouping }),
    );
    if (outcome === 'shared') {
      // What is marked next is then exactly what the supplier was sent.
      onSelect(targetLines, true);
    } else if (outcome === 'failed') {
      showToast(SHARE_FAILED_MESSAGE, { tone: 'danger' });
    }
  }

  return (
    <>
      {groups.length > 0 && (
        <Footer
          secondary={{ label: 'Share', onPress: handleShare }}
          primary={{
            label: `Mark ${hasSelection ? formatQuantity(targetLines.length) : 'all'} ordered`,
            onPress: () => setLinesToConfirm(targetLines),
          }}
        />
      )}
      {linesToConfirm && (
        <MarkOrderedDialog
          lines={linesToConfirm}
          onSaved={() => onSelect(linesToConfirm, false)}
          onClose={() => setLinesToConfirm(null)}
        />
      )}
    </>
  );
}
