import { usePreference, useRows } from '../../../store/index.js';
import { selectShopsAndYards } from '../../../store/selectors/vans.js';
import { PartsForm } from '../parts/PartsForm.js';
import { LoadSourceField } from './LoadSourceField.js';

const LABELS = {
  item: 'Item',
  quantity: 'Quantity loaded',
  add: 'Add item',
  pickerTitle: 'Add an item to the load',
  save: 'Save load',
  saved: 'Load saved',
};

/** Loads any number of items into a van. `draft.values` is `{ lines }`. See PartsForm. */
export function LoadForm({ vanId, draft, header, onSaved }) {
  const locations = useRows(selectShopsAndYards);
  const [sourceId, setSourceId] = usePreference('van-load-source');
  const source = locations.find(location => location.id === sourceId);

  function renderHeader() {
    return (
      <>
        {header}
        <LoadSourceField
          locations={locations}
          source={source}
          onChange={setSourceId}
        />
      </>
    );
  }

  return (
    <PartsForm
      vanId={vanId}
      draft={draft}
      eventFields={{ kind: 'load', fromLocationId: source?.id }}
      labels={LABELS}
      renderHeader={renderHeader}
      source={source}
      onSaved={onSaved}
    />
  );
}
