import { parseTypedQuantity, subtractQuantities } from '@brimful/rules';
import { memo } from 'react';
import { StepperRow, Tag, Text } from '../../../components/index.js';
import { formatItemQuantity } from '../formatBoxQuantity.js';
import { getAnswerText, isAnswerStale } from './answers.js';

export const CheckRow = memo(function CheckRow({
  item,
  inBox,
  fullQty,
  answer,
  onChange,
}) {
  const text = getAnswerText(answer, { fullQty });
  const { quantity } = parseTypedQuantity(text, item.unit);
  const isFull = quantity !== null && quantity >= fullQty;
  const isShort = quantity !== null && !isFull;

  function handleToggleTick() {
    onChange(item.id, isFull ? null : { kind: 'ticked', inBox });
  }

  function handleChangeText(typedText) {
    const isBlank = typedText.trim() === '';
    onChange(
      item.id,
      isBlank ? null : { kind: 'typed', text: typedText, inBox },
    );
  }

  return (
    <StepperRow
      title={item.name}
      subtitle={item.sku}
      note={inBox !== fullQty && `Box says ${formatItemQuantity(item, inBox)}`}
      detail={`Needs ${formatItemQuantity(item, fullQty)}`}
      unit={item.unit}
      value={text}
      ticked={isFull}
      onToggleTick={handleToggleTick}
      onChangeText={handleChangeText}
      footer={
        isAnswerStale(answer, { inBox }) && (
          <Text variant="detail" tone="info">
            The box has changed since this was checked.
          </Text>
        )
      }
    >
      {isShort && (
        <Tag
          tone="warning"
          label={`${formatItemQuantity(item, subtractQuantities(fullQty, quantity))} short`}
        />
      )}
    </StepperRow>
  );
});
