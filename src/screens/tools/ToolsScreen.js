import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Toolbar } from '../../components/index.js';
import { useRowReader, useToolSearch } from '../../store/index.js';
import { selectScannedTool } from '../../store/selectors/scanning.js';
import { SearchIcon } from '../../theme/icons.js';
import { colors } from '../../theme/tokens.js';
import { ScanSearchField } from '../shared/ScanSearchField.js';
import { ToolBookingDialog } from './ToolBookingDialog.js';
import { ToolList } from './ToolList.js';
import { ToolSections } from './ToolSections.js';

const NO_MATCH_STATE = {
  icon: SearchIcon,
  tone: 'neutral',
  title: 'No tools match',
  message: 'Try part of the name, or the number on its tag.',
};

function SearchResults({ searchText }) {
  const tools = useToolSearch(searchText);
  return <ToolList showsStatus tools={tools} empty={NO_MATCH_STATE} />;
}

export function ToolsScreen({ navigation, route }) {
  const rows = useRowReader();
  const [searchText, setSearchText] = useState('');
  const [scannedToolId, setScannedToolId] = useState(null);

  // An earlier search would hide the section that a link has just asked for.
  useEffect(() => setSearchText(''), [route.params]);

  function handleScan(code) {
    const tool = selectScannedTool(rows, code);
    setSearchText(tool ? '' : code);
    setScannedToolId(tool?.id ?? null);
  }

  return (
    <Screen title="Tools" scroll={false}>
      <View style={styles.searchBar}>
        <Toolbar>
          <ScanSearchField
            label="Search all tools"
            hint="Point the camera at the tool’s tag"
            value={searchText}
            onChangeText={setSearchText}
            onScan={handleScan}
          />
        </Toolbar>
      </View>
      {searchText.trim() ? (
        <SearchResults searchText={searchText} />
      ) : (
        <ToolSections
          section={route.params?.section ?? 'mine'}
          onChange={section => navigation.setParams({ section })}
        />
      )}
      {scannedToolId && (
        <ToolBookingDialog
          key={scannedToolId}
          toolId={scannedToolId}
          onClose={() => setScannedToolId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { backgroundColor: colors.surface },
});
