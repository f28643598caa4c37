import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount, formatQuantity, selectPlural } from '../../utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import PremiumIllustration from '../illustrations/PremiumIllustration';
import SkeletonRows from './SkeletonRows';

const MAX_PLACEHOLDER_ROW_COUNT = 2;

function getWording(lockedCount, visibleCount) {
  if (visibleCount === 0) {
    return {
      title: `${formatQuantity(lockedCount, 'name')} ${selectPlural(lockedCount, 'is', 'are')} locked`,
      message: 'See the names behind every count.',
      paywallSubtitle: 'See the names behind every change.',
    };
  }
  return {
    title: formatQuantity(lockedCount, 'more account'),
    message: 'See the full list, search it and sort it.',
    paywallSubtitle: `See all ${formatCount(visibleCount + lockedCount)}, not only the first ${visibleCount}.`,
  };
}

/** Stands for the rows beyond the free limit. It receives only their number. */
export default function LockedRow({ lockedCount, visibleCount }) {
  const styles = useStyles();
  const openPaywall = useOpenPaywall();
  const { title, message, paywallSubtitle } = getWording(lockedCount, visibleCount);

  return (
    <>
      <SkeletonRows rowCount={Math.min(lockedCount, MAX_PLACEHOLDER_ROW_COUNT)} />
      <Card style={styles.card}>
        <PremiumIllustration size={56} />
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" color="mutedText" isCentered>
          {message}
        </AppText>
        <Button
          label="Upgrade to Premium"
          variant="premium"
          onPress={() => openPaywall(paywallSubtitle)}
          style={styles.button}
        />
      </Card>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { alignItems: 'center', gap: 4, marginTop: 4, borderColor: palette.premium },
  button: { alignSelf: 'stretch', marginTop: 10 },
}));
