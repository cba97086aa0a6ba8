import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatQuantity } from '@brimful/rules';
import {
  Button,
  ButtonRow,
  Card,
  CardHeader,
  LabelledValues,
  Tag,
} from '../../../components/index.js';
import { useCompany, useRows } from '../../../store/index.js';
import { selectShortages } from '../../../store/selectors/vanChecks.js';
import { formatCount } from '../../../utils/formatText.js';
import { formatClockTime } from '../../../utils/formatTime.js';
import { LinePreview } from '../LinePreview.js';

function describeShortage({ item, present, fullQty }) {
  return `${item.name}: ${formatQuantity(present)} of ${formatQuantity(fullQty)} present`;
}

function toCountPair(label, itemCount) {
  return itemCount > 0
    ? { label, value: formatCount(itemCount, 'item') }
    : { label, value: 'None', tone: 'success' };
}

function Shortages({ check }) {
  const shortages = useRows(selectShortages, check);
  return <LinePreview lines={shortages} describeLine={describeShortage} />;
}

/** `van` is a member of selectFleet's result. */
export const FleetVanCard = memo(function FleetVanCard({ van }) {
  const { id: vanId, reg, driverNames, check, belowFullCount } = van;
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const tag = check
    ? {
        label: `Checked ${formatClockTime(check.at, timeZone)}`,
        tone: 'success',
      }
    : { label: 'Not checked', tone: 'warning' };
  const hasShortages = check?.shortCount > 0;
  const actions = (
    <ButtonRow>
      <Button
        compact
        variant="outlined"
        label="Set up"
        accessibilityLabel={`Set up: ${reg}`}
        onPress={() => navigation.navigate('VanSetup', { vanId })}
      />
      <Button
        compact
        variant="outlined"
        label="Open van"
        accessibilityLabel={`Open van: ${reg}`}
        onPress={() =>
          navigation.navigate('VanDetail', {
            vanId,
            section: hasShortages ? 'check' : 'box',
          })
        }
      />
    </ButtonRow>
  );
  return (
    <Card actions={actions}>
      <CardHeader
        title={reg}
        subtitle={driverNames.join(', ') || 'No driver today'}
        accessory={<Tag {...tag} />}
      />
      <LabelledValues
        pairs={[
          toCountPair('Below full now', belowFullCount),
          check && toCountPair('Short at check', check.shortCount),
        ]}
      />
      {hasShortages && <Shortages check={check} />}
    </Card>
  );
});
