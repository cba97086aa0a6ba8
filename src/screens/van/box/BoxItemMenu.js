import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog, ListRow } from '../../../components/index.js';
import { useRows } from '../../../store/index.js';
import { selectBoxLine } from '../../../store/selectors/vans.js';
import {
  CatalogueIcon,
  LoadIcon,
  TransferIcon,
  UndoIcon,
} from '../../../theme/icons.js';
import { GiveDialog } from './GiveDialog.js';
import { ReturnDialog } from './ReturnDialog.js';

/** The actions on a box item other than "Use part". */
export function BoxItemMenu({ vanId, itemId, onClose }) {
  const navigation = useNavigation();
  const line = useRows(selectBoxLine, vanId, itemId);
  const [transferKind, setTransferKind] = useState(null);

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  if (!line) {
    return null;
  }
  if (transferKind === 'return') {
    return <ReturnDialog vanId={vanId} line={line} onClose={onClose} />;
  }
  if (transferKind === 'give') {
    return <GiveDialog vanId={vanId} line={line} onClose={onClose} />;
  }
  return (
    <Dialog flush title={line.item.name} onClose={onClose}>
      <ListRow
        icon={LoadIcon}
        title="Load more"
        onPress={() => openScreen('LoadPart', { vanId, itemId })}
      />
      {line.inBox > 0 && (
        <>
          <ListRow
            icon={UndoIcon}
            title="Return to stores"
            onPress={() => setTransferKind('return')}
          />
          <ListRow
            icon={TransferIcon}
            title="Give to another van"
            onPress={() => setTransferKind('give')}
          />
        </>
      )}
      <ListRow
        icon={CatalogueIcon}
        title="See stock levels"
        onPress={() => openScreen('ItemDetail', { itemId })}
      />
    </Dialog>
  );
}
