import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import { AD_BANNER_HEIGHT, CONTROL_RADIUS } from '../constants/layout';

/** An AdsService that shows a fixed-height box, or fails to load. */
export function createFakeAds({ shouldFail = false } = {}) {
  function FakeBanner({ onLoadError }) {
    useEffect(() => {
      if (shouldFail) onLoadError();
    }, [onLoadError]);

    return (
      <Card style={styles.banner}>
        <AppText variant="secondary" color="mutedText" allowFontScaling={false}>
          Ad banner
        </AppText>
      </Card>
    );
  }
  return { Banner: FakeBanner };
}

const styles = StyleSheet.create({
  banner: {
    height: AD_BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: CONTROL_RADIUS,
  },
});
