import { canLinkBarcodes, formatBarcode } from '@brimful/rules';
import { useState } from 'react';
import {
  Button,
  Card,
  Dialog,
  EmptyState,
  ListRow,
  ScrollArea,
  Text,
  UnsentMark,
  showToast,
} from '../../components/index.js';
import {
  useCurrentUser,
  useIsUnsent,
  useRefresh,
  useRows,
  useSave,
} from '../../store/index.js';
import { selectLinkedBarcodes } from '../../store/selectors/catalogue.js';
import { BarcodeIcon } from '../../theme/icons.js';
import { describePack } from './describePack.js';

function LinkedBarcodeRow({ link, unit, onUnlink }) {
  const isUnsent = useIsUnsent('itemBarcodes', link);
  const barcode = formatBarcode(link.barcode);
  return (
    <ListRow
      title={barcode}
      subtitle={describePack(link.packSize, unit)}
      trailing={
        onUnlink && (
          <Button
            compact
            variant="outlined"
            label="Unlink"
            accessibilityLabel={`Unlink ${barcode}`}
            onPress={() => onUnlink(link)}
          />
        )
      }
    >
      {isUnsent && <UnsentMark />}
    </ListRow>
  );
}

function UnlinkDialog({ link, item, onClose }) {
  const { save, isSaving, problem } = useSave();
  const barcode = formatBarcode(link.barcode);

  async function handleUnlink() {
    const { isSaved } = await save('unlinkBarcode', { barcode });
    if (isSaved) {
      onClose();
      showToast('Barcode unlinked');
    }
  }

  return (
    <Dialog
      title="Unlink this barcode?"
      message={`${barcode} will no longer scan as ${item.name}, on any phone.`}
      error={problem?.detail}
      confirm={{
        label: 'Unlink',
        variant: 'destructive',
        busy: isSaving,
        onPress: handleUnlink,
      }}
      onClose={onClose}
    />
  );
}

export function BarcodeList({ item }) {
  const links = useRows(selectLinkedBarcodes, item.id);
  const canLink = canLinkBarcodes(useCurrentUser());
  const { refresh } = useRefresh();
  const [selectedLink, setSelectedLink] = useState(null);
  // If a pull moves the barcode to another item, the dialog must not unlink it there.
  const linkToRemove = links.find(
    link => link.barcode === selectedLink?.barcode,
  );
  const advice = canLink
    ? 'To add a barcode, scan it from Home or any item search, then choose Link to an item.'
    : 'Stores or the office can link a barcode to this item.';

  if (!item.barcode && links.length === 0) {
    return (
      <ScrollArea onRefresh={refresh}>
        <EmptyState icon={BarcodeIcon} title="No barcodes" message={advice} />
      </ScrollArea>
    );
  }
  return (
    <>
      <ScrollArea onRefresh={refresh}>
        <Card flush>
          {item.barcode ? (
            <ListRow title={item.barcode} subtitle="From the desk system" />
          ) : null}
          {links.map(link => (
            <LinkedBarcodeRow
              key={link.barcode}
              link={link}
              unit={item.unit}
              onUnlink={canLink ? setSelectedLink : undefined}
            />
          ))}
        </Card>
        <Text variant="detail" muted>
          {advice}
        </Text>
      </ScrollArea>
      {linkToRemove && (
        <UnlinkDialog
          link={linkToRemove}
          item={item}
          onClose={() => setSelectedLink(null)}
        />
      )}
    </>
  );
}
