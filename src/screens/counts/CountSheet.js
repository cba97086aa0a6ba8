import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  Footer,
  Screen,
  SegmentedSwitch,
  Toolbar,
  useIsKeyboardVisible,
} from '../../components/index.js';
import {
  useCountEditor,
  useRow,
  useRowReader,
  useScanCounter,
} from '../../store/index.js';
import { selectTakeProgress } from '../../store/selectors/counts.js';
import { ItemPicker } from '../shared/ItemPicker.js';
import { ItemScanner } from '../shared/ItemScanner.js';
import { ItemSearchField } from '../shared/ItemSearchField.js';
import { useScanner } from '../shared/useScanner.js';
import { CompleteTakeDialog } from './CompleteTakeDialog.js';
import { DiscardTakeDialog } from './DiscardTakeDialog.js';
import { LastScan } from './LastScan.js';
import { SheetFilters } from './SheetFilters.js';
import { SheetFooter } from './SheetFooter.js';
import { SheetList } from './SheetList.js';
import { SheetSummary } from './SheetSummary.js';
import { UnsavedCountsNotice } from './UnsavedCountsNotice.js';
import { useSaveWithoutBlur } from './useSaveWithoutBlur.js';
import { useSheetFocus } from './useSheetFocus.js';
import { useSheetItems } from './useSheetItems.js';

const MODE_OPTIONS = [
  { value: 'lines', label: 'Line items' },
  { value: 'scan', label: 'Scan to count' },
];

export function CountSheet({ take }) {
  const navigation = useNavigation();
  const rows = useRowReader();
  const location = useRow('locations', take.locationId);
  const editor = useCountEditor(take.id);
  const scanCounter = useScanCounter(editor);
  const sheet = useSheetItems(take);
  const focus = useSheetFocus();
  const scanner = useScanner();
  const isTyping = useIsKeyboardVisible();
  const [mode, setMode] = useState('lines');
  const [dialog, setDialog] = useState(null);

  const isOpen = take.status === 'open';
  const isScanMode = mode === 'scan' && scanner.isOffered;
  const closeDialog = () => setDialog(null);

  useSaveWithoutBlur(editor);

  function jumpToItem(item, scan) {
    sheet.pinItem(item, scan?.packSize);
    if (isOpen) {
      focus.scheduleFocus(item.id, scan?.source);
    }
  }

  // The review names an item to count again.
  const requestedItemId = useRoute().params.itemId;
  const showRequestedItem = useEffectEvent(() => {
    jumpToItem(rows.get('items', requestedItemId));
    navigation.setParams({ itemId: undefined });
  });
  useEffect(() => {
    if (requestedItemId) {
      showRequestedItem();
    }
  }, [requestedItemId]);

  function handleScanItem(scan) {
    if (isScanMode) {
      scanCounter.getState().countScan(scan);
      sheet.pinItem(scan.item);
    } else {
      jumpToItem(scan.item, scan);
    }
  }

  function handleModeChange(nextMode) {
    setMode(nextMode);
    if (nextMode === 'scan') {
      scanner.openScanner();
    }
  }

  /** Resolves to whether every typed count is saved, and shows the first that is not. */
  async function saveTypedCounts() {
    Keyboard.dismiss();
    const [failure] = await editor.saveAllLines();
    if (failure) {
      jumpToItem(failure.item);
    }
    return !failure;
  }

  function openReview() {
    navigation.navigate('CountReview', { stockTakeId: take.id });
  }

  async function handleReview() {
    if (await saveTypedCounts()) {
      openReview();
    }
  }

  async function handleComplete() {
    if (!(await saveTypedCounts())) {
      return;
    }
    if (selectTakeProgress(rows, take).conflictCount > 0) {
      openReview();
    } else {
      setDialog('complete');
    }
  }

  const titleAction = isTyping
    ? { label: 'Done', onPress: () => Keyboard.dismiss() }
    : { label: 'Add item', onPress: () => setDialog('add') };
  const lastScan = <LastScan editor={editor} scanCounter={scanCounter} />;
  return (
    <Screen
      title={location.name}
      scroll={false}
      onBack={navigation.goBack}
      action={isOpen && titleAction}
      footer={
        isOpen && (
          <SheetFooter
            isTyping={isTyping}
            lastScan={isScanMode && !scanner.isOpen && lastScan}
            onReview={handleReview}
            onComplete={handleComplete}
          />
        )
      }
    >
      <Toolbar>
        <ItemSearchField
          ref={focus.searchInputRef}
          value={sheet.searchText}
          onChangeText={sheet.setSearchText}
          onScanItem={handleScanItem}
          {...(isScanMode && { onScan: scanner.openScanner })}
        />
      </Toolbar>
      <SheetList
        take={take}
        sheet={sheet}
        focus={focus}
        header={
          <>
            <SheetSummary take={take} onDiscard={() => setDialog('discard')} />
            <UnsavedCountsNotice
              take={take}
              editor={editor}
              onShowItem={jumpToItem}
            />
            {isOpen && scanner.isOffered && (
              <SegmentedSwitch
                label="Count by"
                options={MODE_OPTIONS}
                value={mode}
                onChange={handleModeChange}
              />
            )}
            <SheetFilters
              take={take}
              coveredIds={sheet.coveredIds}
              value={sheet.filter}
              onChange={sheet.setFilter}
            />
          </>
        }
      />
      {scanner.isOpen && (
        <ItemScanner
          isContinuous
          hint="Scan each item in turn"
          onScanItem={handleScanItem}
          onClose={scanner.closeScanner}
          renderFooter={closeScanner => (
            <Footer primary={{ label: 'Done', onPress: closeScanner }}>
              {lastScan}
            </Footer>
          )}
        />
      )}
      {dialog === 'add' && (
        <ItemPicker
          title="Add an item"
          onSelect={item => jumpToItem(item)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'complete' && (
        <CompleteTakeDialog take={take} onClose={closeDialog} />
      )}
      {dialog === 'discard' && (
        <DiscardTakeDialog take={take} onClose={closeDialog} />
      )}
    </Screen>
  );
}
