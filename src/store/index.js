export { WorkspaceProvider } from './WorkspaceProvider.js';
export { useHistoryFeed } from './useHistoryFeed.js';
export { useDraft, usePreference } from './useLocalValues.js';
export { useQueue, useRefusalListener, useRefusals } from './useQueue.js';
export {
  useCompany,
  useCurrentUser,
  useIsUnsent,
  useRow,
  useRowReader,
  useRows,
} from './useRows.js';
export { useSave } from './useSave.js';
export { useRefresh, useSyncStatus } from './useSyncStatus.js';
export { useGetNow, useToday } from './useToday.js';
