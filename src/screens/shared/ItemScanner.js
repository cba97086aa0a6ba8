import { Footer, FullScreenModal } from '../../components/index.js';
import { useRowReader } from '../../store/index.js';
import { selectScannedTool } from '../../store/selectors/scanning.js';
import { CodeLookupDialog } from './CodeLookupDialog.js';
import { Viewfinder } from './Viewfinder.js';
import { useCameraShutdown } from './useCameraShutdown.js';
import { useCodeLookup } from './useCodeLookup.js';

const SECOND_READ_HINT = 'Scan the same barcode again, to rule out a misread';

/**
 * Scans items with the camera, and calls `onScanItem({ item, packSize })`. It
 * handles shared and unknown codes itself. Unless `isContinuous`, it calls
 * `onClose()` just before the first result.
 *
 * @param {object} [props.itemToLink] Preselected when an unknown code is linked.
 * @param {(tool: object) => void} [props.onScanTool] Also accepts asset tags.
 * @param {(closeScanner: Function) => ReactNode} [props.renderFooter]
 */
export function ItemScanner({
  hint,
  isContinuous = false,
  itemToLink,
  onScanItem,
  onScanTool,
  onClose,
  renderFooter,
}) {
  const rows = useRowReader();
  const { isActive, closeScanner, closeScannerThen } =
    useCameraShutdown(onClose);
  const lookup = useCodeLookup(match => deliverResult(onScanItem, match));
  const expectedCode = lookup.step === 'secondRead' ? lookup.code : null;

  function deliverResult(onResult, result) {
    if (isContinuous) {
      onResult(result);
    } else {
      closeScannerThen(() => onResult(result));
    }
  }

  function handleScan(code) {
    const tool = onScanTool && !expectedCode && selectScannedTool(rows, code);
    if (tool) {
      deliverResult(onScanTool, tool);
    } else {
      lookup.submitCode(code);
    }
  }

  const isLookupDialogOpen = lookup.step !== 'idle' && !expectedCode;
  return (
    <FullScreenModal
      dark
      title="Scanner"
      onClose={closeScanner}
      footer={
        expectedCode ? (
          <Footer
            secondary={{
              label: 'Cancel linking',
              onPress: lookup.cancelLookup,
            }}
          />
        ) : (
          renderFooter?.(closeScanner)
        )
      }
      overlay={
        isLookupDialogOpen && (
          <CodeLookupDialog lookup={lookup} itemToLink={itemToLink} />
        )
      }
    >
      <Viewfinder
        hint={expectedCode ? SECOND_READ_HINT : hint}
        isActive={isActive}
        expectedCode={expectedCode}
        onScan={handleScan}
        onClose={closeScanner}
      />
    </FullScreenModal>
  );
}
