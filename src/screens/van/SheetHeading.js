import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog, IconButton, Text } from '../../components/index.js';
import { DeleteIcon } from '../../theme/icons.js';
import { sizes, spacing } from '../../theme/tokens.js';

/**
 * The heading of an unfinished check or load. `discard`, if given, is
 * `{ label, message, onConfirm }` for a button that asks before it acts.
 */
export function SheetHeading({ title, subtitle, discard }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    discard.onConfirm();
  }

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" muted>
          {subtitle}
        </Text>
      </View>
      {discard && (
        <>
          <IconButton
            icon={DeleteIcon}
            label={discard.label}
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
          <Dialog
            visible={isConfirming}
            title={`${discard.label}?`}
            message={discard.message}
            cancelLabel="Keep going"
            confirm={{
              label: 'Discard',
              variant: 'destructive',
              onPress: handleConfirm,
            }}
            onClose={() => setIsConfirming(false)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The fixed height stops the rows below from moving when the button appears.
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  titles: { flex: 1 },
  button: { marginRight: -spacing.sm },
});
