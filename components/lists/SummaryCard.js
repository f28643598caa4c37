import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Card from '../Card';
import CountText from '../CountText';

/** Leads a list with its count as a sentence. Each of `details` is a line; falsy ones are skipped. */
export default function SummaryCard({ count, headline, details }) {
  return (
    <Card hasGlow accessible style={styles.card}>
      <View style={styles.headline}>
        <CountText count={count} variant="largeTitle" color="accentText" />
        <AppText variant="strong" style={styles.headlineText}>
          {headline}
        </AppText>
      </View>
      {details.filter(Boolean).map((detail) => (
        <AppText key={detail} variant="secondary" color="mutedText">
          {detail}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  headlineText: { flexShrink: 1 },
});
