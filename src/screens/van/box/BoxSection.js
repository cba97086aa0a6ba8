import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Dialog,
  FilterChips,
  List,
  Toolbar,
} from '../../../components/index.js';
import { useItemSubsetSearch, useRows } from '../../../store/index.js';
import { selectBoxLines } from '../../../store/selectors/vans.js';
import { SearchIcon, SuccessIcon } from '../../../theme/icons.js';
import { ItemSearchField } from '../../shared/ItemSearchField.js';
import { BoxItemMenu } from './BoxItemMenu.js';
import { BoxRow } from './BoxRow.js';

const FILTERS = {
  all: {
    label: 'All',
    includesLine: () => true,
    empty: {
      title: 'The box is empty',
      message: 'Add parts in Load, and they will show here.',
    },
  },
  belowFull: {
    label: 'Below full',
    includesLine: line => line.shortfall > 0,
    empty: {
      icon: SuccessIcon,
      tone: 'success',
      title: 'Nothing below full',
      message: 'Everything on the van list is at its full level.',
    },
  },
  offList: {
    label: 'Not on the list',
    includesLine: line => line.fullQty === null,
    empty: {
      title: 'No extra items',
      message: 'Anything you load that is not on the van list shows here.',
    },
  },
};
const NO_MATCHES = {
  icon: SearchIcon,
  title: 'Nothing in the box matches',
  message: 'Try another name, SKU or barcode.',
};

function listFilterOptions(lines) {
  return Object.entries(FILTERS).map(([value, { label, includesLine }]) => ({
    value,
    label,
    count: lines.filter(includesLine).length,
  }));
}

function useMatchingLines(lines, searchText) {
  const linesById = useMemo(
    () => new Map(lines.map(line => [line.id, line])),
    [lines],
  );
  const ids = useMemo(() => Array.from(linesById.keys()), [linesById]);
  return useItemSubsetSearch(searchText, ids).map(item =>
    linesById.get(item.id),
  );
}

export function BoxSection({ van }) {
  const navigation = useNavigation();
  const lines = useRows(selectBoxLines, van.id);
  const [searchText, setSearchText] = useState('');
  const [filterKey, setFilterKey] = useState('all');
  const [menuItemId, setMenuItemId] = useState(null);
  const [unmatchedScan, setUnmatchedScan] = useState(null);
  const matchingLines = useMatchingLines(lines, searchText);
  const isSearching = searchText.trim() !== '';
  const filter = FILTERS[filterKey];

  function handleScanItem(scan) {
    if (lines.some(line => line.id === scan.item.id)) {
      setSearchText(scan.item.sku);
    } else {
      setUnmatchedScan(scan);
    }
  }

  function handleLoadScannedItem() {
    const { item, packSize } = unmatchedScan;
    setUnmatchedScan(null);
    navigation.navigate('LoadPart', {
      vanId: van.id,
      itemId: item.id,
      packSize,
    });
  }

  function renderLine({ item: line }) {
    return <BoxRow {...line} vanId={van.id} onOpenMenu={setMenuItemId} />;
  }

  return (
    <>
      <Toolbar>
        <ItemSearchField
          label="Search the box"
          value={searchText}
          onChangeText={setSearchText}
          onScanItem={handleScanItem}
        />
      </Toolbar>
      <List
        data={isSearching ? matchingLines : lines.filter(filter.includesLine)}
        renderItem={renderLine}
        empty={isSearching ? NO_MATCHES : filter.empty}
        header={
          !isSearching &&
          lines.length > 0 && (
            <FilterChips
              label="Show"
              options={listFilterOptions(lines)}
              value={filterKey}
              onChange={setFilterKey}
            />
          )
        }
      />
      {menuItemId && (
        <BoxItemMenu
          vanId={van.id}
          itemId={menuItemId}
          onClose={() => setMenuItemId(null)}
        />
      )}
      {unmatchedScan && (
        <Dialog
          title="Not in the box"
          message={`${van.reg} has no ${unmatchedScan.item.name} recorded.`}
          confirm={{ label: 'Load it', onPress: handleLoadScannedItem }}
          onClose={() => setUnmatchedScan(null)}
        />
      )}
    </>
  );
}
