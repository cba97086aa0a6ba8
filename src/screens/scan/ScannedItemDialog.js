import { useNavigation } from '@react-navigation/native';
import { Dialog, Tag, Text } from '../../components/index.js';
import { useCurrentVan } from '../../store/index.js';
import { ItemActionButtons } from '../catalogue/ItemActionButtons.js';
import { LevelFreshness } from '../catalogue/LevelFreshness.js';
import { LevelSummary } from '../catalogue/LevelSummary.js';
import { describePack } from '../catalogue/describePack.js';
import { useItemActions } from '../catalogue/useItemActions.js';

/** A scanned item's levels, and what the user can do with it. */
export function ScannedItemDialog({ item, packSize, onClose }) {
  const navigation = useNavigation();
  const van = useCurrentVan();
  const actions = useItemActions(item, packSize);
  const hasActions = actions.length > 0;

  function openRoute(route, params) {
    onClose();
    navigation.navigate(route, params);
  }

  return (
    <Dialog
      title={item.name}
      confirm={{
        label: 'All levels',
        variant: hasActions ? 'outlined' : 'primary',
        onPress: () => openRoute('ItemDetail', { itemId: item.id }),
      }}
      onClose={onClose}
    >
      <Text muted>
        {packSize === 1
          ? item.sku
          : `${item.sku} · ${describePack(packSize, item.unit)}`}
      </Text>
      {!item.active && <Tag tone="warning" label="No longer stocked" />}
      <LevelSummary item={item} vanId={van?.id} />
      <LevelFreshness />
      {hasActions && (
        <ItemActionButtons actions={actions} onNavigate={openRoute} />
      )}
    </Dialog>
  );
}
