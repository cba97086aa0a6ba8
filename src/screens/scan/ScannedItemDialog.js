import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, Tag, Text } from '../../components/index.js';
import { useCurrentVan } from '../../store/index.js';
import { LocationIcon } from '../../theme/icons.js';
import { ItemActionButtons } from '../catalogue/ItemActionButtons.js';
import { LevelFreshness } from '../catalogue/LevelFreshness.js';
import { LevelSummary } from '../catalogue/LevelSummary.js';
import { useItemActions } from '../catalogue/useItemActions.js';
import { describePack } from '../shared/describePack.js';

/** A scanned item's levels, and what the user can do with it. */
export function ScannedItemDialog({ item, packSize, onClose }) {
  const navigation = useNavigation();
  const van = useCurrentVan();
  const actions = useItemActions(item, packSize);

  function openRoute(route, params) {
    onClose();
    navigation.navigate(route, params);
  }

  return (
    <Dialog
      title={item.name}
      actions={
        actions.length > 0 && (
          <ItemActionButtons actions={actions} onNavigate={openRoute} />
        )
      }
      onClose={onClose}
    >
      <View style={styles.row}>
        <Text muted style={styles.code}>
          {packSize === 1
            ? item.sku
            : `${item.sku} · ${describePack(packSize, item.unit)}`}
        </Text>
        <Button
          compact
          variant="plain"
          icon={LocationIcon}
          label="All levels"
          onPress={() => openRoute('ItemDetail', { itemId: item.id })}
        />
      </View>
      {!item.active && <Tag tone="warning" label="No longer stocked" />}
      <LevelSummary item={item} vanId={van?.id} />
      <LevelFreshness />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  code: { flexGrow: 1, flexBasis: '40%' },
});
