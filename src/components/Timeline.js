import { StyleSheet, View } from 'react-native';
import { CheckIcon, CloseIcon } from '../theme/icons.js';
import { colors, radii, sizes, spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

function StepMarker({ state }) {
  if (state === 'upcoming') {
    return <View style={[styles.marker, styles.upcomingMarker]} />;
  }
  const isStopped = state === 'stopped';
  return (
    <View style={[styles.marker, isStopped && styles.stoppedMarker]}>
      <Icon
        icon={isStopped ? CloseIcon : CheckIcon}
        color={colors.textOnDark}
        size={sizes.iconSmall}
        strokeWidth={3}
      />
    </View>
  );
}

/**
 * `steps` is a list of `{ title, detail?, state? }`, where
 * `state` is "done" (the default), "upcoming" or "stopped".
 */
export function Timeline({ steps }) {
  return (
    <View role="list">
      {steps.map(({ title, detail, state = 'done' }, index) => {
        const nextStep = steps[index + 1];
        const isUpcoming = state === 'upcoming';
        const detailText = detail ?? (isUpcoming ? 'Not yet' : null);
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <StepMarker state={state} />
              {nextStep && (
                <View
                  style={[
                    styles.line,
                    nextStep.state === 'upcoming' && styles.upcomingLine,
                  ]}
                />
              )}
            </View>
            <View style={[styles.body, nextStep && styles.spacedBody]}>
              <Text variant="bodyStrong" muted={isUpcoming}>
                {title}
              </Text>
              {detailText ? (
                <Text variant="detail" muted>
                  {detailText}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
  stoppedMarker: { backgroundColor: colors.danger },
  upcomingMarker: {
    borderWidth: sizes.borderThick,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  line: { flex: 1, width: sizes.borderThick, backgroundColor: colors.navy },
  upcomingLine: { backgroundColor: colors.divider },
  body: { flex: 1 },
  spacedBody: { paddingBottom: spacing.lg },
});
