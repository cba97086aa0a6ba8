import { useEffect, useRef } from 'react';
import {
  addQuantities,
  parseTypedQuantity,
  subtractQuantities,
} from '@brimful/rules';

/** The behaviour of QuantityStepper, which documents the parameters. */
export function useQuantityInput({
  value,
  unit,
  onChangeText,
  onCommit,
  onStep,
}) {
  const { quantity, error } = parseTypedQuantity(value, unit);
  const uncommittedTextRef = useRef(null);

  function changeText(text) {
    uncommittedTextRef.current = text;
    onChangeText(text);
  }

  function commitText() {
    const text = uncommittedTextRef.current;
    if (text === null) {
      return;
    }
    uncommittedTextRef.current = null;
    const parsed = parseTypedQuantity(text, unit);
    if (!parsed.error) {
      onCommit?.(parsed.quantity);
    }
  }

  function setQuantity(nextQuantity) {
    if (onStep) {
      onStep(nextQuantity);
      return;
    }
    changeText(String(nextQuantity));
    commitText();
  }

  // The parent may replace `value` mid-edit; what is committed is what is shown.
  useEffect(() => {
    if (uncommittedTextRef.current !== null) {
      uncommittedTextRef.current = value;
    }
  }, [value]);

  // A focused input gets no blur event when its row or screen unmounts.
  const commitTextRef = useRef(commitText);
  useEffect(() => {
    commitTextRef.current = commitText;
  });
  useEffect(() => () => commitTextRef.current(), []);

  return {
    quantity,
    error,
    canDecrease: !error && (quantity === null || quantity >= 1),
    canIncrease: !error,
    changeText,
    commitText,
    decreaseQuantity: () =>
      setQuantity(quantity === null ? 0 : subtractQuantities(quantity, 1)),
    increaseQuantity: () => setQuantity(addQuantities(quantity ?? 0, 1)),
  };
}
