import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';
import { FONT_FAMILY } from '../../constants/typography';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { getChartScale, getLargestPeriod } from '../../utils/chartPeriods';
import { formatCompactCount, formatUtcMonth, formatUtcYear } from '../../utils/format';
import AppText from '../AppText';
import Caption from '../Caption';

const CHART_HEIGHT = 230;
const VALUE_LABEL_HEIGHT = 20;
const Y_AXIS_WIDTH = 38;
const BAR_SPACING = 10;
const MIN_BAR_WIDTH = 26;
const MAX_BAR_WIDTH = 56;
// An empty period keeps a stub, so that it stays visible and can be tapped.
const MIN_BAR_HEIGHT = 4;

function formatPeriodLabel({ startsAt }, grouping) {
  const year = formatUtcYear(startsAt);
  return grouping === 'month' ? `${formatUtcMonth(startsAt)}\n${year}` : year;
}

function BarLabel({ isSelected, style, children }) {
  const styles = useStyles();
  return (
    <AppText
      variant="footnote"
      color={isSelected ? 'text' : 'mutedText'}
      isCentered
      allowFontScaling={false}
      style={[styles.barLabel, style]}
    >
      {children}
    </AppText>
  );
}

/** Scrolls horizontally when the bars do not fit, starting at the latest period. */
export default function FollowerBars({ periods, grouping, selectedIndex, onSelect }) {
  const styles = useStyles();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const [containerWidth, setContainerWidth] = useState(0);

  const plotWidth = containerWidth - Y_AXIS_WIDTH;
  const fittedBarWidth = plotWidth / periods.length - BAR_SPACING;
  const barWidth = Math.min(MAX_BAR_WIDTH, Math.max(MIN_BAR_WIDTH, fittedBarWidth));
  const unusedWidth = Math.max(0, plotWidth - periods.length * (barWidth + BAR_SPACING));
  const { step, sectionCount } = getChartScale(getLargestPeriod(periods).followerCount);

  const maxValue = step * sectionCount;

  const bars = periods.map((period, index) => {
    const restingColor = period.followerCount === 0 ? palette.border : palette.mutedAccent;
    const heightAboveBar =
      CHART_HEIGHT * (1 - period.followerCount / maxValue) + VALUE_LABEL_HEIGHT;
    return {
      value: period.followerCount,
      frontColor: index === selectedIndex ? palette.accent : restingColor,
      onPress: () => onSelect(index),
      // The label fills the column above its bar, so that a short bar is as easy to tap as a tall one.
      topLabelComponent: () => (
        <View collapsable={false} style={[styles.column, { height: heightAboveBar }]}>
          <BarLabel isSelected={index === selectedIndex} style={styles.valueLabel}>
            {formatCompactCount(period.followerCount)}
          </BarLabel>
        </View>
      ),
      labelComponent: () => (
        <BarLabel isSelected={index === selectedIndex}>
          {formatPeriodLabel(period, grouping)}
        </BarLabel>
      ),
    };
  });

  return (
    <View
      testID="follower-bars"
      aria-hidden
      onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {containerWidth > 0 && (
        <BarChart
          data={bars}
          width={plotWidth}
          height={CHART_HEIGHT}
          barWidth={barWidth}
          barBorderRadius={6}
          yAxisExtraHeight={VALUE_LABEL_HEIGHT}
          minHeight={MIN_BAR_HEIGHT}
          spacing={BAR_SPACING}
          // Centers the bars: the library applies this padding twice.
          initialSpacing={(BAR_SPACING + unusedWidth) / 4}
          endSpacing={0}
          allowFontScaling={false}
          activeOpacity={0.6}
          maxValue={maxValue}
          noOfSections={sectionCount}
          yAxisLabelTexts={Array.from({ length: sectionCount + 1 }, (_, index) =>
            formatCompactCount(index * step),
          )}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisTextStyle={styles.axisText}
          yAxisThickness={0}
          xAxisThickness={0}
          xAxisTextNumberOfLines={2}
          rulesType="solid"
          rulesColor={palette.elevatedSurface}
          scrollToEnd
          scrollAnimation={false}
          isAnimated={!isMotionReduced}
          animationDuration={350}
        />
      )}
      {containerWidth > 0 && fittedBarWidth < MIN_BAR_WIDTH && (
        <View style={styles.hint}>
          <Caption icon="swap-horizontal-outline" isCentered>
            Swipe for earlier {grouping}s
          </Caption>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { minHeight: CHART_HEIGHT + 56 },
  hint: { marginBottom: 8 },
  axisText: { fontFamily: FONT_FAMILY.regular, fontSize: 11, color: palette.mutedText },
  barLabel: { fontSize: 11, lineHeight: 14 },
  column: { width: MIN_BAR_WIDTH + BAR_SPACING, justifyContent: 'flex-end' },
  valueLabel: {
    marginBottom: 3,
    fontFamily: FONT_FAMILY.semiBold,
  },
}));
