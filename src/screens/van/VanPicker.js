import { useState } from 'react';
import {
  Card,
  FullScreenModal,
  List,
  ListRow,
  SearchField,
  Toolbar,
} from '../../components/index.js';
import { useRows, useToday } from '../../store/index.js';
import { selectVanOptions } from '../../store/selectors/vans.js';
import { SearchIcon, VanIcon } from '../../theme/icons.js';

const NO_VANS = {
  icon: VanIcon,
  title: 'No other vans',
  message: 'Vans are added by your office.',
};
const NO_MATCHES = {
  icon: SearchIcon,
  title: 'No matching vans',
  message: 'Try part of the registration or the driver’s name.',
};

function normalizeText(text) {
  return text.replace(/\s/g, '').toLowerCase();
}

function matchesSearch({ reg, driverNames }, searchText) {
  return [reg, ...driverNames].some(text =>
    normalizeText(text).includes(normalizeText(searchText)),
  );
}

/** Picks any active van but `excludedVanId`. Other props go to FullScreenModal. */
export function VanPicker({ excludedVanId, onSelect, ...modalProps }) {
  const [searchText, setSearchText] = useState('');
  const vans = useRows(selectVanOptions, useToday()).filter(
    van => van.id !== excludedVanId,
  );

  function renderVan({ item: van }) {
    return (
      <Card flush>
        <ListRow
          icon={VanIcon}
          title={van.reg}
          subtitle={van.driverNames.join(', ') || 'No driver today'}
          onPress={() => onSelect(van)}
        />
      </Card>
    );
  }

  return (
    <FullScreenModal {...modalProps}>
      <Toolbar>
        <SearchField
          label="Search vans"
          placeholder="Registration or driver"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <List
        data={vans.filter(van => matchesSearch(van, searchText))}
        renderItem={renderVan}
        empty={vans.length === 0 ? NO_VANS : NO_MATCHES}
      />
    </FullScreenModal>
  );
}
