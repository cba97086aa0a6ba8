import { formatQuantity, getVariance, hasCountConflict } from '@brimful/rules';
import { memo } from 'react';
import { Card, CardHeader, LabelledValues } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectSheetLine } from '../../store/selectors/counts.js';
import { ConflictChoices } from './ConflictChoices.js';
import { formatVariance, getVarianceTone } from './countLabels.js';

function listCountPairs(line) {
  if (!line) {
    return [{ label: 'Becomes', value: '0' }];
  }
  const variance = getVariance(line);
  return [
    { label: 'Counted', value: formatQuantity(line.counted) },
    {
      label: 'Variance',
      value: formatVariance(variance),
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
  return (
    <Card onPress={() => onRecount(item)}>
      <CardHeader title={item.name} subtitle={`${item.sku} · ${item.unit}`} />
      <LabelledValues
        columns={3}
        pairs={[
          { label: 'Expected', value: formatQuantity(expected) },
          ...listCountPairs(line),
        ]}
      />
    </Card>
  );
});
