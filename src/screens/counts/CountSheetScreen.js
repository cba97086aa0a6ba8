import { useRow } from '../../store/index.js';
import { CountSheet } from './CountSheet.js';
import { MissingTakeScreen } from './MissingTakeScreen.js';

export function CountSheetScreen({ route }) {
  const take = useRow('stockTakes', route.params.stockTakeId);
  return take ? (
    // Filters, dialogs and scans belong to one take in one status.
    <CountSheet key={`${take.id}/${take.status}`} take={take} />
  ) : (
    <MissingTakeScreen />
  );
}
