import { useState } from 'react';
import { formatQuantity } from '@brimful/rules';
import {
  Card,
  CardHeader,
  FilterChips,
  List,
  ProgressBar,
  SearchField,
  Toolbar,
} from '../../../components/index.js';
import { useRows, useToday } from '../../../store/index.js';
import { selectFleet } from '../../../store/selectors/fleet.js';
import { VanIcon } from '../../../theme/icons.js';
import { formatCount } from '../../../utils/formatText.js';
import { FleetVanCard } from './FleetVanCard.js';

const MIN_VAN_COUNT_FOR_SEARCH = 8;

const FILTERS = {
  all: { label: 'All', matches: () => true },
  unchecked: { label: 'Not checked', matches: van => !van.check },
  short: {
    label: 'Short',
    matches: van => van.belowFullCount > 0 || van.check?.shortCount > 0,
  },
};
const NO_VANS_STATE = {
  icon: VanIcon,
  title: 'No vans yet',
  message: 'Vans show here once they are imported from the desk system.',
};

function toSearchKey(text) {
  return text.replace(/\s/g, '').toLowerCase();
}

function searchVans(vans, searchText) {
  const term = toSearchKey(searchText);
  return vans.filter(({ reg, driverNames }) =>
    [reg, ...driverNames].some(text => toSearchKey(text).includes(term)),
  );
}

function CheckProgress({ vans }) {
  const checkedCount = vans.filter(van => van.check).length;
  return (
    <Card>
      <CardHeader
        title={`${formatQuantity(checkedCount)} of ${formatCount(vans.length, 'van')} checked today`}
      />
      <ProgressBar
        label="Vans checked today"
        value={checkedCount}
        max={vans.length}
      />
    </Card>
  );
}

function renderVan({ item: van }) {
  return <FleetVanCard van={van} />;
}

export function FleetList() {
  const vans = useRows(selectFleet, useToday());
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const matchingVans = searchVans(vans, searchText);
  const filterOptions = Object.entries(FILTERS).map(
    ([value, { label, matches }]) => ({
      value,
      label,
      count: matchingVans.filter(matches).length,
    }),
  );

  function handleShowAll() {
    setFilter('all');
    setSearchText('');
  }

  const noMatchState = {
    icon: VanIcon,
    tone: 'neutral',
    title: 'No matching vans',
    action: { label: 'Show all', onPress: handleShowAll },
  };
  const header = (
    <>
      {searchText === '' && <CheckProgress vans={vans} />}
      <FilterChips
        label="Show"
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <>
      {vans.length >= MIN_VAN_COUNT_FOR_SEARCH && (
        <Toolbar>
          <SearchField
            label="Registration or driver"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Toolbar>
      )}
      <List
        data={matchingVans.filter(FILTERS[filter].matches)}
        renderItem={renderVan}
        header={vans.length > 0 && header}
        empty={vans.length > 0 ? noMatchState : NO_VANS_STATE}
      />
    </>
  );
}
