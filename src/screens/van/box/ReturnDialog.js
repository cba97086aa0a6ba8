import { OptionDialog } from '../../../components/index.js';
import { usePreference, useRows } from '../../../store/index.js';
import { selectShopsAndYards } from '../../../store/selectors/vans.js';
import { TransferDialog } from './TransferDialog.js';

export function ReturnDialog(dialogProps) {
  const locations = useRows(selectShopsAndYards);
  const [locationId, setLocationId] = usePreference('van-return-location');
  const destination =
    locations.length === 1
      ? locations[0]
      : locations.find(location => location.id === locationId);

  function renderPicker(closePicker) {
    return (
      <OptionDialog
        title="Return to"
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        emptyMessage="Your office has not set up a shop or a yard yet."
        value={destination?.id}
        onSelect={setLocationId}
        onClose={closePicker}
      />
    );
  }

  return (
    <TransferDialog
      {...dialogProps}
      kind="return"
      destination={destination}
      renderPicker={renderPicker}
    />
  );
}
