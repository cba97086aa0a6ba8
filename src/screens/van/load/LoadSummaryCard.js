import { Button, Card } from '../../../components/index.js';
import { useRows } from '../../../store/index.js';
import { selectVanListLines } from '../../../store/selectors/vans.js';
import { LoadIcon } from '../../../theme/icons.js';
import { formatCount } from '../../../utils/formatText.js';
import { SheetHeading } from '../SheetHeading.js';
import { fillToFull, listUnfilledLines } from '../parts/partLines.js';

function describeLoad(lineCount, unfilledCount) {
  const unfilledText =
    unfilledCount > 0 ? formatCount(unfilledCount, 'item') : 'Nothing';
  if (lineCount > 0) {
    return {
      title: `${formatCount(lineCount, 'item')} to load`,
      subtitle:
        unfilledCount > 0
          ? `${unfilledText} will still be below full.`
          : 'This fills the van.',
    };
  }
  return {
    title: `${unfilledText} below full`,
    subtitle:
      unfilledCount > 0
        ? 'Add them all, or pick your own.'
        : 'Tap Add item to load anything else.',
  };
}

export function LoadSummaryCard({ vanId, lines, onChange }) {
  const boxLines = useRows(selectVanListLines, vanId);
  const unfilledCount = listUnfilledLines(lines, boxLines).length;
  const discard = {
    label: 'Discard this load',
    message: 'None of these items will be added to the box.',
    onConfirm: () => onChange([]),
  };
  return (
    <Card>
      <SheetHeading
        {...describeLoad(lines.length, unfilledCount)}
        discard={lines.length > 0 ? discard : null}
      />
      {unfilledCount > 0 && (
        <Button
          compact
          variant={lines.length === 0 ? 'primary' : 'outlined'}
          icon={LoadIcon}
          label="Load to full"
          onPress={() => onChange(fillToFull(lines, boxLines))}
        />
      )}
    </Card>
  );
}
