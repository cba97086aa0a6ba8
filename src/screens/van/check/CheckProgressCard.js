import { formatQuantity } from '@brimful/rules';
import { Card, ProgressBar } from '../../../components/index.js';
import { formatCount } from '../../../utils/formatText.js';
import { SheetHeading } from '../SheetHeading.js';

export function CheckProgressCard({
  answeredCount,
  lineCount,
  isRepeat,
  onDiscard,
}) {
  const discard = {
    label: 'Discard this check',
    message: isRepeat
      ? 'The check already submitted today will stand.'
      : 'Your ticks and quantities will be cleared.',
    onConfirm: onDiscard,
  };
  return (
    <Card>
      <SheetHeading
        title={isRepeat ? 'Replacing today’s check' : 'Today’s check'}
        subtitle={`${formatQuantity(answeredCount)} of ${formatCount(lineCount, 'item')} checked`}
        discard={isRepeat || answeredCount > 0 ? discard : null}
      />
      <ProgressBar
        label="Items checked"
        value={answeredCount}
        max={lineCount}
      />
    </Card>
  );
}
