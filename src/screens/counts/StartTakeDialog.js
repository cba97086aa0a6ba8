import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Dialog,
  Notice,
  OptionDialog,
  SelectField,
  SwitchRow,
} from '../../components/index.js';
import { usePreference, useRow, useRows, useSave } from '../../store/index.js';
import { selectOpenTakes } from '../../store/selectors/counts.js';
import {
  LOCATION_KIND_LABELS,
  selectActiveLocations,
} from '../../store/selectors/locations.js';
import { spacing } from '../../theme/tokens.js';
import { describeProgress } from './TakeProgress.js';
import { getTakeNoun } from './countLabels.js';

const KIND_DESCRIPTIONS = {
  full: 'Count everything at one location.',
  spot: 'Count a few items. The rest stay as they are.',
};

function toLocationOption({ id, name, kind }) {
  const kindLabel = LOCATION_KIND_LABELS[kind];
  return {
    value: id,
    label: name,
    detail: kindLabel === name ? null : kindLabel,
  };
}

function OpenTakeNotice({ summary, action }) {
  const { take } = summary;
  const { displayName } = useRow('users', take.startedBy);
  return (
    <Notice
      title={`A ${getTakeNoun(take)} is open here`}
      message={`Started by ${displayName}. ${describeProgress(take, summary)}.`}
      action={action}
    />
  );
}

export function StartTakeDialog({ kind, onOpenTake, onClose }) {
  const locations = useRows(selectActiveLocations);
  const [chosenLocationId, setLocationId] = usePreference('countLocationId');
  const [blind, setBlind] = useState(false);
  const [isChoosingLocation, setIsChoosingLocation] = useState(false);
  const { save, createId, isSaving, fieldErrors, problem, clearErrors } =
    useSave();

  const location = locations.find(({ id }) => id === chosenLocationId);
  const openTakes = useRows(selectOpenTakes).filter(
    ({ take }) => take.locationId === location?.id,
  );
  const sameKindTake = openTakes.find(({ take }) => take.kind === kind);
  const offeredTake = sameKindTake ?? openTakes[0];

  function openTake(stockTakeId) {
    onClose();
    onOpenTake(stockTakeId);
  }

  async function startTake() {
    const args = { id: createId(), locationId: location?.id, kind, blind };
    const { isSaved } = await save('startStockTake', args);
    if (isSaved) {
      openTake(args.id);
    }
  }

  function selectLocation(locationId) {
    clearErrors();
    setLocationId(locationId);
  }

  const startAction = {
    label: sameKindTake ? 'Start another' : 'Start',
    busy: isSaving,
    onPress: startTake,
  };
  const joinAction = {
    label: 'Open it',
    onPress: () => openTake(offeredTake.take.id),
  };

  return (
    <Dialog
      title={`New ${getTakeNoun({ kind })}`}
      message={KIND_DESCRIPTIONS[kind]}
      error={fieldErrors.locationId ? null : problem?.detail}
      confirm={sameKindTake ? joinAction : startAction}
      onClose={onClose}
      overlay={
        <OptionDialog
          visible={isChoosingLocation}
          title="Location"
          emptyMessage="No locations are set up yet. Ask your office to add them."
          options={locations.map(toLocationOption)}
          value={location?.id}
          onSelect={selectLocation}
          onClose={() => setIsChoosingLocation(false)}
        />
      }
    >
      <SelectField
        label="Location"
        value={location?.name}
        error={fieldErrors.locationId}
        onPress={() => setIsChoosingLocation(true)}
      />
      <View style={styles.fullWidthRow}>
        <SwitchRow
          title="Blind count"
          subtitle="Hide expected figures until review"
          value={blind}
          onValueChange={setBlind}
        />
      </View>
      {offeredTake && (
        <OpenTakeNotice
          summary={offeredTake}
          action={sameKindTake ? startAction : joinAction}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fullWidthRow: { marginHorizontal: -spacing.lg },
});
