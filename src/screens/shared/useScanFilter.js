import { useMemo } from 'react';
import { createScanFilter } from '../../device/scanFilter.js';
import { useRowReader } from '../../store/index.js';
import { getCodeIdentity } from '../../store/selectors/scanning.js';
import { isSameCode } from './useCodeLookup.js';

/**
 * A second read of `expectedCode` has a filter of its own. The main filter
 * outlives it, so a label held in view while it is linked counts once.
 */
export function useScanFilter(expectedCode) {
  const rows = useRowReader();
  const mainFilter = useMemo(
    () => createScanFilter(code => getCodeIdentity(rows, code)),
    [rows],
  );
  return useMemo(
    () =>
      expectedCode
        ? createScanFilter(code =>
            isSameCode(code, expectedCode) ? expectedCode : null,
          )
        : mainFilter,
    [expectedCode, mainFilter],
  );
}
