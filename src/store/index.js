export { WorkspaceProvider } from './WorkspaceProvider.js';
export { useCurrentVan } from './useCurrentVan.js';
export { useHistoryFeed } from './useHistoryFeed.js';
export { useDraft, usePreference } from './useLocalValues.js';
export {
  useQueueActions,
  useRefusalListener,
  useUnsavedChanges,
} from './useQueue.js';
export {
  useCompany,
  useCurrentUser,
  useIsUnsent,
  useRow,
  useRowReader,
  useRows,
} from './useRows.js';
export { useSave } from './useSave.js';
export {
  useItemList,
  useItemSearch,
  useItemSubsetSearch,
  useSearchIndexing,
  useToolSearch,
} from './useSearch.js';
export { useRefresh, useSyncStatus } from './useSyncStatus.js';
export { useGetNow, useToday } from './useToday.js';
export { SessionProvider, useSession } from './session/SessionProvider.js';
export { createSessionStore } from './session/createSessionStore.js';
export { isAwaitingChoice } from './counts/countEdits.js';
export {
  useCountDraftSaver,
  useCountEdit,
  useCountEditor,
  useFailedItemIds,
  useLastScan,
  useScanCounter,
} from './counts/useCountEditor.js';
