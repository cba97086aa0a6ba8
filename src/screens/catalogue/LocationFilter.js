import { formatQuantity, sumQuantities } from '@brimful/rules';
import { useState } from 'react';
import { OptionDialog, SelectField } from '../../components/index.js';

/** Picks one of the locations in `levels`, or null for all of them. */
export function LocationFilter({ levels, unit, locationId, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const createOption = (value, label, quantity) => ({
    value,
    label,
    detail: formatQuantity(quantity, unit),
  });
  const total = sumQuantities(levels.map(({ level }) => level.quantity));
  const options = [
    createOption(null, 'All locations', total),
    ...levels.map(({ location, level }) =>
      createOption(location.id, location.name, level.quantity),
    ),
  ];
  const { label, detail } = options.find(({ value }) => value === locationId);

  return (
    <>
      <SelectField
        label="Location"
        value={`${label} · ${detail}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title="Show movements at"
          options={options}
          value={locationId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
