import { CodeLookupDialog } from './CodeLookupDialog.js';
import { ItemScanner } from './ItemScanner.js';
import { useCodeLookup } from './useCodeLookup.js';
import { useScanner } from './useScanner.js';

/** Returns the props that let a WedgeSearchField scan items, and the `modal` that it opens. */
export function useItemScanning(onScanItem) {
  const { isOffered, isOpen, openScanner, closeScanner } = useScanner();
  const lookup = useCodeLookup(match =>
    onScanItem({ ...match, source: 'keyboard' }),
  );
  return {
    scanProps: {
      onScan: isOffered ? openScanner : undefined,
      onSubmitCode: lookup.submitCode,
    },
    modal: isOpen ? (
      <ItemScanner
        onScanItem={match => onScanItem({ ...match, source: 'camera' })}
        onClose={closeScanner}
      />
    ) : (
      <CodeLookupDialog lookup={lookup} />
    ),
  };
}
