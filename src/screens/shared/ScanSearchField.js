import { Scanner } from './Scanner.js';
import { WedgeSearchField } from './WedgeSearchField.js';
import { useScanner } from './useScanner.js';

/**
 * A search field that calls `onScan(code)` for the camera and for a
 * keyboard-wedge scanner. It opens a modal, so it cannot be used inside one.
 */
export function ScanSearchField({ hint, onScan, ...fieldProps }) {
  const { isOffered, isOpen, openScanner, closeScanner } = useScanner();
  return (
    <>
      <WedgeSearchField
        onScan={isOffered ? openScanner : undefined}
        onSubmitCode={onScan}
        {...fieldProps}
      />
      {isOpen && <Scanner hint={hint} onScan={onScan} onClose={closeScanner} />}
    </>
  );
}
