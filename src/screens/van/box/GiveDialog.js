import { useState } from 'react';
import { VanPicker } from '../VanPicker.js';
import { TransferDialog } from './TransferDialog.js';

export function GiveDialog(dialogProps) {
  const [destination, setDestination] = useState(null);

  function renderPicker(closePicker) {
    return (
      <VanPicker
        title="Give to"
        excludedVanId={dialogProps.vanId}
        onSelect={({ id, reg }) => {
          setDestination({ id, name: reg });
          closePicker();
        }}
        onClose={closePicker}
      />
    );
  }

  return (
    <TransferDialog
      {...dialogProps}
      kind="give"
      destination={destination}
      renderPicker={renderPicker}
    />
  );
}
