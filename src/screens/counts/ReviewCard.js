import { formatQuantity, getVariance, hasCountConflict } from '@brimful/rules';
import { memo } from 'react';
import { Card, CardHeader, LabelledValues } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectSheetLine } from '../../store/selectors/counts.js';
import { formatSignedQuantity } from '../../utils/formatText.js';
import { ConflictChoices } from './ConflictChoices.js';
import { getVarianceTone } from './countLabels.js';

function listCountPairs(line) {
  if (!line) {
    return [{ label: 'Becomes', value: '0' }];
  }
  const variance = getVariance(line);
  return [
    { label: 'Counted', value: formatQuantity(line.counted) },
    {
      label: 'Variance',
      value: formatSignedQuantity(variance),
      tone: getVarianceTone(variance),
    },
  ];
}

export const ReviewCard = memo(function ReviewCard({ take, item, onRecount }) {
  const { line, expected } = useRows(selectSheetLine, take, item.id);

  if (line && hasCountConflict(line)) {
    return (
      <Card>
        <CardHeader
          title={item.name}
          subtitle={`${item.sku} · Expected ${formatQuantity(expected, item.unit)}`}
        />
        <ConflictChoices line={line} />
      </Card>
    );
  }
  // An uncounted item of a blind take still has to be counted blind.
  const showsExpected = Boolean(line) || !take.blind;
  return (
    <Card onPress={() => onRecount(item)}>
      <CardHeader title={item.name} subtitle={`${item.sku} · ${item.unit}`} />
      <LabelledValues
        columns={3}
        pairs={[
          showsExpected && {
            label: 'Expected',
            value: formatQuantity(expected),
          },
          ...listCountPairs(line),
        ]}
      />
    </Card>
  );
});
