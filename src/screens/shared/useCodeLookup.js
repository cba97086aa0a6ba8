import { normalizeBarcode } from '@brimful/rules';
import { useState } from 'react';
import { useRowReader } from '../../store/index.js';
import {
  selectScannedItems,
  selectScannedTool,
} from '../../store/selectors/scanning.js';

const IDLE = { step: 'idle' };

export function isSameCode(first, second) {
  return normalizeBarcode(first) === normalizeBarcode(second);
}

/**
 * Turns scanned codes into `onScanItem({ item, packSize })`. When that needs the
 * user, `step` leaves 'idle' and CodeLookupDialog shows it: 'shared', 'toolTag',
 * or 'unknown', then 'secondRead', then 'link' or 'mismatch'.
 */
export function useCodeLookup(onScanItem) {
  const rows = useRowReader();
  const [state, setState] = useState(IDLE);

  function selectMatch(match) {
    setState(IDLE);
    onScanItem(match);
  }

  function lookUpCode(code) {
    const matches = selectScannedItems(rows, code);
    if (matches.length === 1) {
      onScanItem(matches[0]);
    } else if (matches.length > 1) {
      setState({ step: 'shared', matches });
    } else {
      const tool = selectScannedTool(rows, code);
      setState(tool ? { step: 'toolTag', tool } : { step: 'unknown', code });
    }
  }

  function submitCode(code) {
    if (state.step !== 'secondRead') {
      lookUpCode(code);
    } else if (isSameCode(code, state.code)) {
      setState({ step: 'link', code });
    } else {
      setState({ step: 'mismatch', code: state.code, secondCode: code });
    }
  }

  return {
    ...state,
    submitCode,
    selectMatch,
    requestSecondRead: () => setState({ step: 'secondRead', code: state.code }),
    cancelLookup: () => setState(IDLE),
  };
}
