import { FilterChips } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectItemIdsByFilter } from '../../store/selectors/counts.js';

const FILTER_LABELS = {
  uncounted: 'Uncounted',
  conflicts: 'Counted twice',
  recounts: 'Recount',
  variances: 'Variances',
};

function listPermanentFilters(take) {
  if (take.status !== 'open') {
    return ['variances'];
  }
  return take.kind === 'full' ? ['uncounted'] : [];
}

export function SheetFilters({ take, coveredIds, value, onChange }) {
  const itemIdsByFilter = useRows(selectItemIdsByFilter, take, coveredIds);
  const filters = [
    ...listPermanentFilters(take),
    ...['conflicts', 'recounts'].filter(
      filter => filter === value || itemIdsByFilter[filter].length > 0,
    ),
  ];
  if (filters.length === 0) {
    return null;
  }
  return (
    <FilterChips
      label="Show"
      value={value}
      onChange={onChange}
      options={[
        { value: 'all', label: 'All' },
        ...filters.map(filter => ({
          value: filter,
          label: FILTER_LABELS[filter],
          count: itemIdsByFilter[filter].length,
        })),
      ]}
    />
  );
}
