import { StyleSheet, View } from 'react-native';
import { AD_BANNER_HEIGHT, CONTROL_RADIUS } from '../../constants/layout';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import PremiumIllustration from '../illustrations/PremiumIllustration';

// The banner has an ad's fixed height.
const MAX_FONT_SCALE = 1.2;

export default function PremiumBanner({ onUpgrade }) {
  return (
    <Card onPress={onUpgrade} style={styles.banner}>
      <PremiumIllustration size={32} />
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Bothways Premium
        </AppText>
        <AppText variant="footnote" color="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Every name, and no ads
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="premiumText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: AD_BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderRadius: CONTROL_RADIUS,
  },
  text: { flex: 1 },
});
