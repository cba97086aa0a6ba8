import { useCallback, useState } from 'react';

/** Reduces `groups` to their selected lines, each with its selected quantity. */
export function pickSelectedGroups(groups, selectedQuantities) {
  return groups
    .map(group => ({
      ...group,
      lines: group.lines
        .filter(line => selectedQuantities.has(line.entry.id))
        .map(line => ({
          ...line,
          quantity: selectedQuantities.get(line.entry.id),
        })),
    }))
    .filter(group => group.lines.length > 0);
}

/**
 * `selectedQuantities` maps an entry's id to its quantity when selected, so that
 * a use which arrives while the order is being placed is not marked as ordered.
 */
export function useLineSelection() {
  const [selectedQuantities, setSelectedQuantities] = useState(() => new Map());
  const setLinesSelected = useCallback((lines, isSelected) => {
    const quantities = new Map(
      lines.map(line => [line.entry.id, line.quantity]),
    );
    setSelectedQuantities(
      current =>
        new Map(
          isSelected
            ? [...quantities, ...current]
            : [...current].filter(([entryId]) => !quantities.has(entryId)),
        ),
    );
  }, []);
  return { selectedQuantities, setLinesSelected };
}
