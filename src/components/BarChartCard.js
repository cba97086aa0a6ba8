import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { BarChart } from 'react-native-chart-kit/v2';
import { ChevronRightIcon } from '../theme/icons.js';
import { colors, radii, spacing, typography } from '../theme/tokens.js';
import { Card, CardHeader } from './Card.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useLayoutSize } from './useLayoutSize.js';

const CHART_HEIGHT = 176;
const TICK_COUNT = 4;
const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.divider,
  axis: colors.divider,
  text: colors.text,
  mutedText: colors.textMuted,
  series: [colors.slate],
  typography: {
    fontFamily: 'System',
    axisLabelSize: typography.caption.fontSize,
  },
};

/** An axis that spans at least TICK_COUNT has only whole-number ticks. */
function getAxisDomain(bars) {
  return {
    min: 0,
    max: Math.max(TICK_COUNT, ...bars.map(bar => bar.value)),
    nice: true,
  };
}

/** `bars` is a list of `{ label, value }`. `emptyMessage` shows when all are 0. */
export function BarChartCard({
  title,
  subtitle,
  bars,
  emptyMessage = 'Nothing to show yet.',
  onPress,
}) {
  const [{ width }, handleLayout] = useLayoutSize();
  const hasValues = bars.some(bar => bar.value > 0);
  const summary = hasValues
    ? bars.map(bar => `${bar.label} ${formatQuantity(bar.value)}`).join(', ')
    : emptyMessage;
  return (
    <Card onPress={onPress}>
      <CardHeader
        title={title}
        subtitle={subtitle}
        accessory={
          onPress && <Icon icon={ChevronRightIcon} color={colors.slate} />
        }
      />
      {hasValues ? (
        <View
          accessible
          role="img"
          aria-label={summary}
          onLayout={handleLayout}
          style={styles.plot}
        >
          {width > 0 && (
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <BarChart
                data={bars.map((bar, index) => ({
                  key: String(index),
                  value: bar.value,
                }))}
                xKey="key"
                yKey="value"
                width={width}
                height={CHART_HEIGHT}
                theme={CHART_THEME}
                yDomain={getAxisDomain(bars)}
                yTickCount={TICK_COUNT}
                formatXLabel={key => bars[Number(key)].label}
                formatYLabel={value => formatQuantity(value)}
                barRadius={radii.sm}
                barWidthRatio={0.6}
              />
            </View>
          )}
        </View>
      ) : (
        <Text muted>{emptyMessage}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: CHART_HEIGHT,
    marginHorizontal: -spacing.md,
    pointerEvents: 'none',
  },
});
