import { View } from 'react-native';
import { useImportCompletedTime } from '../../contexts/ImportFlowContext';
import { useCountUp } from '../../hooks/useCountUp';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount, formatPercentage, selectPlural } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CountText from '../CountText';
import StatRow from '../StatRow';
import ChangeBadge from './ChangeBadge';

function describePercentage({ nonFollowerCount, hiddenNonFollowerCount, followingCount }) {
  const percentage = `${formatPercentage(nonFollowerCount, followingCount)} of the accounts you follow`;
  if (hiddenNonFollowerCount === 0) return percentage;
  return `${percentage} · ${formatCount(hiddenNonFollowerCount)} more hidden`;
}

export default function HeroCard({ importRecord, baselineImport, onOpen }) {
  const styles = useStyles();
  const { nonFollowerCount, followerCount, followingCount, mutualCount } = importRecord;
  const displayedCount = useCountUp(nonFollowerCount, useImportCompletedTime(importRecord.id));
  const sentence = `${selectPlural(nonFollowerCount, 'doesn’t', 'don’t')} follow you back`;

  return (
    <Card hasGlow style={styles.card}>
      <View style={styles.countLine}>
        <View style={styles.answer}>
          <CountText
            testID="hero-count"
            count={displayedCount}
            variant="hero"
            color="accentText"
            role="heading"
            aria-label={`${formatCount(nonFollowerCount)} ${sentence}`}
          />
          <AppText variant="heading" aria-hidden>
            {sentence}
          </AppText>
        </View>
        {baselineImport && (
          <ChangeBadge importRecord={importRecord} baselineImport={baselineImport} />
        )}
      </View>
      <View style={styles.bar}>
        {displayedCount > 0 && <View style={[styles.barFill, { flex: displayedCount }]} />}
        <View style={[styles.barTrack, { flex: Math.max(followingCount, 1) - displayedCount }]} />
      </View>
      <AppText variant="secondary" color="mutedText">
        {describePercentage(importRecord)}
      </AppText>
      <StatRow
        stats={[
          { label: 'Followers', count: followerCount, onPress: () => onOpen('Followers') },
          { label: 'Following', count: followingCount, onPress: () => onOpen('Following') },
          { label: 'Mutuals', count: mutualCount, onPress: () => onOpen('Mutuals') },
        ]}
      />
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { paddingTop: 12, paddingBottom: 8 },
  countLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  answer: { maxWidth: '100%' },
  bar: { height: 6, flexDirection: 'row', gap: 3, marginTop: 12, marginBottom: 6 },
  barFill: { minWidth: 6, borderRadius: 3, backgroundColor: palette.accent },
  barTrack: { borderRadius: 3, backgroundColor: palette.border },
}));
