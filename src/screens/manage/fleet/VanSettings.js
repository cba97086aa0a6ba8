import { useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  OptionDialog,
  ScrollArea,
  SectionHeading,
  SwitchRow,
  UnsentMark,
  showToast,
} from '../../../components/index.js';
import {
  useIsUnsent,
  useRefresh,
  useRows,
  useSave,
} from '../../../store/index.js';
import { selectDrivers } from '../../../store/selectors/fleet.js';
import { AddIcon, CloseIcon, PersonIcon } from '../../../theme/icons.js';

function DriverRow({ driver, onRemove }) {
  const isUnsent = useIsUnsent('users', driver.id);
  return (
    <ListRow
      leading={<Avatar name={driver.displayName} />}
      title={driver.displayName}
      trailing={
        <IconButton
          icon={CloseIcon}
          label={`Remove driver: ${driver.displayName}`}
          onPress={onRemove}
        />
      }
    >
      {isUnsent && <UnsentMark />}
    </ListRow>
  );
}

function toDriverOption({ id, displayName, usualVan }) {
  return {
    value: id,
    label: displayName,
    detail: usualVan ? `Moves from ${usualVan.reg}` : 'Has no van',
  };
}

function Drivers({ van }) {
  const allDrivers = useRows(selectDrivers);
  const [isChoosing, setIsChoosing] = useState(false);
  const { save, problem } = useSave();
  const drivers = allDrivers.filter(driver => driver.vanId === van.id);
  const otherDrivers = allDrivers.filter(driver => driver.vanId !== van.id);

  async function assignVan(userId, vanId) {
    const { isSaved, result } = await save('assignVan', { id: userId, vanId });
    if (isSaved) {
      showToast(
        `${result.displayName} ${vanId ? 'now' : 'no longer'} drives ${van.reg}`,
      );
    }
  }

  const addButton = (
    <Button
      compact
      variant="outlined"
      icon={AddIcon}
      label="Add a driver"
      onPress={() => setIsChoosing(true)}
    />
  );
  return (
    <>
      <Card flush actions={addButton}>
        {drivers.map(driver => (
          <DriverRow
            key={driver.id}
            driver={driver}
            onRemove={() => assignVan(driver.id, null)}
          />
        ))}
        {drivers.length === 0 && (
          <ListRow
            icon={PersonIcon}
            tone="neutral"
            title="No driver"
            subtitle="A driver sees this van in their Van tab."
          />
        )}
      </Card>
      {problem && <Notice tone="danger" message={problem.detail} />}
      {isChoosing && (
        <OptionDialog
          title={`Who drives ${van.reg}?`}
          options={otherDrivers.map(toDriverOption)}
          emptyMessage="Everyone who can drive is already on this van."
          onSelect={userId => assignVan(userId, van.id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function LoadingSetting({ van }) {
  const { save, problem } = useSave();
  const isUnsent = useIsUnsent('vans', van.id);
  return (
    <>
      <Card flush>
        <SwitchRow
          title="Parts used in Load"
          subtitle="Lets the driver record parts used while loading this van."
          value={van.loadingEnabled}
          onValueChange={loadingEnabled =>
            save('updateVan', { id: van.id, loadingEnabled })
          }
        >
          {isUnsent && <UnsentMark />}
        </SwitchRow>
      </Card>
      {problem && <Notice tone="danger" message={problem.detail} />}
    </>
  );
}

export function VanSettings({ van }) {
  const { refresh } = useRefresh();
  return (
    <ScrollArea onRefresh={refresh}>
      <SectionHeading title="Drivers" />
      <Drivers van={van} />
      <SectionHeading title="Loading" />
      <LoadingSetting van={van} />
    </ScrollArea>
  );
}
