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
import { BarcodeIcon, ScanIcon } from '../../theme/icons.js';
import { ItemScanner } from '../shared/ItemScanner.js';
import { describePack } from '../shared/describePack.js';
import { useScanner } from '../shared/useScanner.js';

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
  const scanner = useScanner();
  const [selectedLink, setSelectedLink] = useState(null);
  // If a pull moves the barcode to another item, the dialog must not unlink it there.
  const linkToRemove = links.find(
    link => link.barcode === selectedLink?.barcode,
  );
  const hasBarcodes = Boolean(item.barcode) || links.length > 0;
  const linkAction = canLink &&
    scanner.isOffered && {
      label: 'Link a barcode',
      icon: ScanIcon,
      onPress: scanner.openScanner,
    };
  const advice = canLink
    ? 'Scan a new barcode into any item search, and you can link it there.'
    : 'Stores or the office can link a barcode to this item.';

  function showScanResult(match) {
    const isOwnCode = match.item.id === item.id;
    showToast(isOwnCode ? 'Barcode linked' : 'That barcode is another item’s', {
      tone: isOwnCode ? 'success' : 'warning',
      detail: match.item.name,
    });
  }

  return (
    <>
      <ScrollArea onRefresh={refresh}>
        {hasBarcodes ? (
          <>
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
            {linkAction && (
              <Button compact variant="outlined" {...linkAction} />
            )}
            <Text variant="detail" muted>
              {advice}
            </Text>
          </>
        ) : (
          <EmptyState
            icon={BarcodeIcon}
            title="No barcodes"
            message={advice}
            action={linkAction}
          />
        )}
      </ScrollArea>
      {scanner.isOpen && (
        <ItemScanner
          itemToLink={item}
          onScanItem={showScanResult}
          onClose={scanner.closeScanner}
        />
      )}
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
