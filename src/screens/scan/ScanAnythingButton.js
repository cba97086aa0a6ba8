import { useState } from 'react';
import { canAccessArea } from '@brimful/rules';
import { RoundButton } from '../../components/index.js';
import { useCurrentUser } from '../../store/index.js';
import { ScanIcon } from '../../theme/icons.js';
import { ItemScanner } from '../shared/ItemScanner.js';
import { useScanner } from '../shared/useScanner.js';
import { ToolBookingDialog } from '../tools/ToolBookingDialog.js';
import { ScannedItemDialog } from './ScannedItemDialog.js';

/** The tab bar's round button, which scans an item or a tool. */
export function ScanAnythingButton() {
  const { role } = useCurrentUser();
  const { isOffered, isOpen, openScanner, closeScanner } = useScanner({
    isLaunching: true,
  });
  const [itemMatch, setItemMatch] = useState(null);
  const [tool, setTool] = useState(null);

  return (
    <>
      {isOffered && (
        <RoundButton
          icon={ScanIcon}
          label="Scan anything"
          onPress={openScanner}
        />
      )}
      {isOpen && (
        <ItemScanner
          hint={
            canAccessArea(role, 'tools')
              ? 'Scan a barcode or a tool’s tag'
              : undefined
          }
          onScanItem={setItemMatch}
          onScanTool={setTool}
          onClose={closeScanner}
        />
      )}
      {itemMatch && (
        <ScannedItemDialog {...itemMatch} onClose={() => setItemMatch(null)} />
      )}
      {tool && (
        <ToolBookingDialog toolId={tool.id} onClose={() => setTool(null)} />
      )}
    </>
  );
}
