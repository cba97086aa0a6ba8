import { canLinkBarcodes } from '@brimful/rules';
import { useState } from 'react';
import {
  Dialog,
  LabelledValues,
  ListRow,
  Text,
  TextField,
} from '../../components/index.js';
import { useCurrentUser } from '../../store/index.js';
import { LinkBarcodeDialog } from './LinkBarcodeDialog.js';

function SharedCodeDialog({ matches, selectMatch, cancelLookup }) {
  return (
    <Dialog
      flush
      title="Which item is it?"
      message="More than one item has this barcode."
      cancelLabel="Cancel"
      onClose={cancelLookup}
    >
      {matches.map(match => (
        <ListRow
          key={match.item.id}
          title={match.item.name}
          subtitle={match.item.sku}
          onPress={() => selectMatch(match)}
        />
      ))}
    </Dialog>
  );
}

function ToolTagDialog({ tool, cancelLookup }) {
  return (
    <Dialog
      title="That’s a tool"
      message={`${tool.assetTag} is the tag on ${tool.name}. Scan an item’s barcode instead.`}
      onClose={cancelLookup}
    />
  );
}

function UnknownCodeDialog({ code, requestSecondRead, cancelLookup }) {
  const canLink = canLinkBarcodes(useCurrentUser());
  return (
    <Dialog
      title="Barcode not recognised"
      confirm={
        canLink && { label: 'Link to an item', onPress: requestSecondRead }
      }
      onClose={cancelLookup}
    >
      <LabelledValues columns={1} pairs={[{ label: 'Barcode', value: code }]} />
      <Text>
        {canLink
          ? 'No item has this barcode yet. Link it once, and it will scan for everyone.'
          : 'No item has this barcode yet. Search by name or SKU for now, and ask stores or the office to link it.'}
      </Text>
    </Dialog>
  );
}

/** Takes the second read from a keyboard-wedge scanner, or as typed. */
function SecondReadDialog({ submitCode, cancelLookup }) {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function submitText(code) {
    if (code.trim() === '') {
      setError('Scan or type the barcode.');
    } else {
      submitCode(code.trim());
    }
  }

  return (
    <Dialog
      title="Scan it again"
      message="Scan or type the same barcode again, to rule out a misread."
      confirm={{ label: 'Continue', onPress: () => submitText(text) }}
      onClose={cancelLookup}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label="Barcode"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={event => submitText(event.nativeEvent.text)}
      />
    </Dialog>
  );
}

function MismatchDialog({ code, secondCode, cancelLookup }) {
  return (
    <Dialog title="The two reads don’t match" onClose={cancelLookup}>
      <LabelledValues
        columns={1}
        pairs={[
          { label: 'First read', value: code },
          { label: 'Second read', value: secondCode },
        ]}
      />
      <Text>Nothing was linked. Flatten the label and scan it again.</Text>
    </Dialog>
  );
}

function LinkDialog({ code, itemToLink, selectMatch, cancelLookup }) {
  return (
    <LinkBarcodeDialog
      code={code}
      initialItem={itemToLink}
      onLink={selectMatch}
      onClose={cancelLookup}
    />
  );
}

const DIALOGS_BY_STEP = {
  shared: SharedCodeDialog,
  toolTag: ToolTagDialog,
  unknown: UnknownCodeDialog,
  secondRead: SecondReadDialog,
  mismatch: MismatchDialog,
  link: LinkDialog,
};

/** Shows the current step of `lookup`, the result of useCodeLookup. */
export function CodeLookupDialog({ lookup, itemToLink }) {
  const StepDialog = DIALOGS_BY_STEP[lookup.step];
  return StepDialog ? <StepDialog {...lookup} itemToLink={itemToLink} /> : null;
}
