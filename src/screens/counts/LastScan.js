import {
  describeItemQuantity,
  formatQuantity,
  hasCountConflict,
} from '@brimful/rules';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Notice,
  Text,
  useAnnouncement,
} from '../../components/index.js';
import { useLastScan } from '../../store/index.js';
import { UndoIcon } from '../../theme/icons.js';
import { sizes, spacing } from '../../theme/tokens.js';

/** What the latest scan added, with Undo. */
export function LastScan({ editor, scanCounter }) {
  const { scan, line, error, undoScan } = useLastScan(editor, scanCounter);
  const total = scan && `Total ${formatQuantity(scan.total)}`;
  useAnnouncement(scan && `${scan.item.name}, ${total}`);

  return (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      <View style={styles.row}>
        {scan ? (
          <View style={styles.details}>
            <Text variant="label" numberOfLines={2}>
              {`Added ${describeItemQuantity(scan.item, scan.packSize)}`}
            </Text>
            <Text variant="title">{total}</Text>
          </View>
        ) : (
          <Text muted style={styles.details}>
            Each scan adds one, or a whole pack.
          </Text>
        )}
        <Button
          compact
          variant="outlined"
          icon={UndoIcon}
          label="Undo"
          disabled={!scan}
          onPress={undoScan}
        />
      </View>
      {line && hasCountConflict(line) && (
        <Text variant="detail" tone="warning">
          A colleague counted this too. Both figures are kept until you choose
          one or add them.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: { flex: 1 },
});
