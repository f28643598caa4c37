import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLargestPeriod } from '../../utils/chartPeriods';
import { formatQuantity, formatUtcMonthAndYear, formatUtcYear } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CountText from '../CountText';
import Tile from '../Tile';
import TileRow from '../TileRow';
import FollowerBars from './FollowerBars';

const PERIOD_FORMATTERS = { month: formatUtcMonthAndYear, year: formatUtcYear };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The bars with the selected period's value. A screen reader steps through them by swiping. */
export default function FollowerChart({ periods, grouping, datedCount }) {
  const lastIndex = periods.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedPeriod = periods[selectedIndex];
  const largestPeriod = getLargestPeriod(periods);

  const formatPeriod = (period) => PERIOD_FORMATTERS[grouping](period.startsAt);
  const describePeriod = (period) =>
    `${formatPeriod(period)}, ${formatQuantity(period.followerCount, 'follower')}`;
  const summary =
    `Bar chart of ${formatQuantity(datedCount, 'follower')} in ` +
    `${formatQuantity(periods.length, grouping)}, from ${formatPeriod(periods[0])} to ` +
    `${formatPeriod(periods[lastIndex])}. The biggest is ${describePeriod(largestPeriod)}.`;

  function stepSelection(event) {
    const offset = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedIndex(Math.min(lastIndex, Math.max(0, selectedIndex + offset)));
  }

  return (
    <>
      <Card style={styles.card}>
        <View
          accessible
          // `role="slider"` gets no adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuetext={describePeriod(selectedPeriod)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={stepSelection}
          style={styles.readout}
        >
          <AppText variant="secondary" color="mutedText">
            {formatPeriod(selectedPeriod)}
          </AppText>
          <View style={styles.valueLine}>
            <CountText count={selectedPeriod.followerCount} variant="largeTitle" />
            <AppText variant="secondary" color="mutedText">
              of your followers started following you
            </AppText>
          </View>
        </View>
        <FollowerBars
          periods={periods}
          grouping={grouping}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </Card>
      <TileRow>
        <Tile icon="trending-up-outline" title={`Biggest ${grouping}`}>
          <AppText variant="value">{formatPeriod(largestPeriod)}</AppText>
        </Tile>
        <Tile icon="calendar-outline" title="With a date">
          <CountText count={datedCount} />
        </Tile>
      </TileRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingLeft: 8, paddingRight: 12, paddingBottom: 4 },
  readout: { paddingLeft: 8 },
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
