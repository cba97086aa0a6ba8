import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { parseTypedQuantity } from '@brimful/rules';
import { CheckIcon, CloseIcon } from '../theme/icons.js';
import { colors, radii, sizes, spacing, tones } from '../theme/tokens.js';
import { CheckMark } from './CheckMark.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { FieldError } from './Field.js';
import { Icon } from './Icon.js';
import { QuantityStepper } from './QuantityStepper.js';
import { Text } from './Text.js';

const MIN_DETAILS_WIDTH = 68;
const MIN_REGULAR_WINDOW_WIDTH = 360;

function TickStrip({ label, ticked, onPress }) {
  const stripStyle = [styles.strip, ticked && styles.tickedStrip];
  if (!onPress) {
    return (
      <View style={[stripStyle, styles.indicatorStrip]}>
        {ticked && (
          <Icon
            icon={CheckIcon}
            color={tones.success.foreground}
            size={sizes.iconSmall}
            strokeWidth={3.5}
          />
        )}
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      onPress={onPress}
      style={({ pressed }) => [stripStyle, pressed && styles.pressed]}
    >
      <CheckMark checked={ticked} />
    </Pressable>
  );
}

function RemoveStrip({ label, onPress }) {
  return (
    <GuardedPressable
      role="button"
      aria-label={`Remove ${label}`}
      onPress={onPress}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
    >
      <Icon icon={CloseIcon} color={colors.slate} />
    </GuardedPressable>
  );
}

function Subtitles({ texts, inline }) {
  return (
    <View style={inline && styles.inlineSubtitles}>
      {texts.filter(Boolean).map(text => (
        <Text key={text} variant="detail" muted style={styles.subtitle}>
          {text}
        </Text>
      ))}
    </View>
  );
}

/**
 * A line of a count, check or load. With `onToggleTick` the strip is a
 * checkbox; without, it only shows `ticked`, which defaults to whether the row
 * holds a quantity. With `onRemove` the strip is a button that removes the line.
 * `note` follows `subtitle`, `children` go under `detail`, and `footer` goes
 * across the row. Other props, including `ref`, go to the QuantityStepper.
 */
export function StepperRow({
  title,
  subtitle,
  note,
  detail,
  value,
  unit,
  error,
  ticked,
  onToggleTick,
  onRemove,
  highlighted = false,
  readOnly = false,
  children,
  footer,
  ...stepperProps
}) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
  const subtitles = <Subtitles texts={[subtitle, note]} inline={isNarrow} />;
  const parsed = parseTypedQuantity(value, unit);
  const message = parsed.error ?? error;
  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      {onRemove ? (
        <RemoveStrip label={title} onPress={onRemove} />
      ) : (
        <TickStrip
          label={title}
          ticked={ticked ?? parsed.quantity !== null}
          onPress={readOnly ? undefined : onToggleTick}
        />
      )}
      <View style={[styles.body, isNarrow && styles.narrowBody]}>
        <View>
          <Text variant="bodyStrong">{title}</Text>
          {isNarrow && subtitles}
        </View>
        <View style={styles.columns}>
          <View
            style={[
              styles.details,
              isNarrow && styles.narrowDetails,
              { flexBasis: MIN_DETAILS_WIDTH * fontScale },
            ]}
          >
            {!isNarrow && subtitles}
            {detail ? <Text variant="label">{detail}</Text> : null}
            {children}
          </View>
          <View style={styles.quantity}>
            <QuantityStepper
              label={`Quantity of ${title}`}
              value={value}
              unit={unit}
              invalid={Boolean(message)}
              readOnly={readOnly}
              {...stepperProps}
            />
            {(!isNarrow || unit !== 'each') && (
              <Text variant="caption" muted>
                {unit}
              </Text>
            )}
          </View>
        </View>
        <FieldError message={message} />
        {footer}
      </View>
    </View>
  );
}

/** The grey column header above StepperRows. */
export function StepperRowHeader({
  itemLabel = 'Item',
  quantityLabel = 'Quantity',
}) {
  return (
    <View style={styles.header}>
      <Text variant="captionStrong" muted>
        {itemLabel}
      </Text>
      <Text variant="captionStrong" muted>
        {quantityLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  highlighted: {
    borderColor: tones.warning.foreground,
    backgroundColor: tones.warning.background,
  },
  strip: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceTint,
  },
  indicatorStrip: { width: spacing.xxl },
  tickedStrip: { backgroundColor: tones.success.background },
  pressed: { backgroundColor: colors.pressed },
  body: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  narrowBody: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  inlineSubtitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  subtitle: { maxWidth: '100%' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  details: { flexGrow: 1, gap: spacing.xxs },
  narrowDetails: { justifyContent: 'center' },
  quantity: { alignItems: 'center', marginLeft: 'auto' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
});
