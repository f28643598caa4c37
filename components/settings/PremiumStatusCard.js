import { View } from 'react-native';
import { PLAN_LABELS } from '../../constants/premium';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { createStylesHook } from '../../hooks/useTheme';
import { formatLocalDate } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import PremiumIllustration from '../illustrations/PremiumIllustration';

function describePlan({ productId, expiresAt }) {
  const planName = PLAN_LABELS[productId]?.name ?? 'Subscription';
  return expiresAt ? `${planName} · until ${formatLocalDate(expiresAt)}` : planName;
}

export default function PremiumStatusCard() {
  const styles = useStyles();
  const { isPremium, entitlement } = useEntitlement();
  const openPaywall = useOpenPaywall();
  return (
    <Card accessible onPress={isPremium ? undefined : openPaywall} style={styles.card}>
      <PremiumIllustration size={46} />
      <View style={styles.text}>
        <AppText variant="strong">{isPremium ? 'Premium is active' : 'Upgrade to Premium'}</AppText>
        <AppText variant="secondary" color="mutedText">
          {isPremium ? describePlan(entitlement) : 'You’re on the free plan.'}
        </AppText>
      </View>
      {!isPremium && <Icon name="chevron-forward" size={18} color="premiumText" />}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderColor: palette.premium,
  },
  text: { flex: 1, gap: 2 },
}));
