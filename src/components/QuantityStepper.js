import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  useWindowDimensions,
} from 'react-native';
import {
  addQuantities,
  isDecimalUnit,
  parseTypedQuantity,
  subtractQuantities,
} from '@brimful/rules';
import { AddIcon, SubtractIcon } from '../theme/icons.js';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
  tones,
  typography,
} from '../theme/tokens.js';
import { Icon } from './Icon.js';

const DIGIT_WIDTH = 11;
const MIN_INPUT_WIDTH = sizes.touchTarget;
const MAX_INPUT_WIDTH = 120;

function StepButton({ icon, label, color, disabled, onDark, onPress }) {
  const pressedStyle = onDark ? styles.pressedOnDark : styles.pressed;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.step,
        onDark && styles.stepOnDark,
        pressed && pressedStyle,
      ]}
    >
      <View style={disabled && styles.disabled}>
        <Icon icon={icon} color={color} />
      </View>
    </Pressable>
  );
}

/**
 * Minus, a text input and plus. Screens use it through QuantityField or
 * StepperRow, which show its errors.
 *
 * @param {string} props.value The text as typed; '' is blank, which is not 0.
 * @param {(text: string) => void} props.onChangeText Each keystroke and step.
 * @param {(quantity: number) => void} [props.onStep] Receives each step in place
 *   of `onChangeText`, for a parent that treats steps and typing differently.
 */
export function QuantityStepper({
  label,
  value,
  unit,
  onChangeText,
  onStep = quantity => onChangeText(String(quantity)),
  onSubmit,
  invalid = false,
  readOnly = false,
  ...inputProps
}) {
  const { quantity, error } = parseTypedQuantity(value, unit);
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    maxFontScales.bar,
  );
  const textWidth = value.length * DIGIT_WIDTH * fontScale + spacing.md;
  const width = Math.min(MAX_INPUT_WIDTH, Math.max(MIN_INPUT_WIDTH, textWidth));
  const isInvalid = invalid || error !== null;
  const isFilled = quantity !== null && !isInvalid && !readOnly;
  const color = isFilled ? colors.textOnDark : colors.navy;

  return (
    <View
      style={[
        styles.stepper,
        isFilled && styles.filled,
        isInvalid && styles.invalid,
        readOnly && styles.readOnly,
      ]}
    >
      {!readOnly && (
        <StepButton
          icon={SubtractIcon}
          label={`Decrease ${label}`}
          color={color}
          onDark={isFilled}
          disabled={error !== null || (quantity !== null && quantity < 1)}
          onPress={() =>
            onStep(quantity === null ? 0 : subtractQuantities(quantity, 1))
          }
        />
      )}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        readOnly={readOnly}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit?.()}
        inputMode={isDecimalUnit(unit) ? 'decimal' : 'numeric'}
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        cursorColor={color}
        selectionColor={colors.amber}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={[styles.input, { width, color }]}
        {...inputProps}
      />
      {!readOnly && (
        <StepButton
          icon={AddIcon}
          label={`Increase ${label}`}
          color={color}
          onDark={isFilled}
          disabled={error !== null}
          onPress={() => onStep(addQuantities(quantity ?? 0, 1))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  filled: { borderColor: colors.slateDark, backgroundColor: colors.slate },
  invalid: {
    borderColor: colors.danger,
    backgroundColor: tones.danger.background,
  },
  readOnly: {
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    textAlign: 'center',
  },
  step: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceTint,
  },
  stepOnDark: { backgroundColor: colors.slateDark },
  pressed: { backgroundColor: colors.pressed },
  pressedOnDark: { backgroundColor: colors.navy },
  disabled: { opacity: 0.35 },
});
