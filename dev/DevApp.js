import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import App from '../App';
import { DARK_PALETTE } from '../constants/palette';
import { AD_SERVICES } from './createDevServices';
import DevMenu from './DevMenu';

/** The app, with the dev menu's handle in the left screen margin, clear of every control. */
export default function DevApp({ services }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [launch, setLaunch] = useState({ count: 0, adServiceName: 'fake' });
  const launchServices = useMemo(
    () => ({ ...services, ads: AD_SERVICES[launch.adServiceName] }),
    [services, launch],
  );

  const relaunch = (changes) => setLaunch({ ...launch, ...changes, count: launch.count + 1 });

  return (
    <View style={styles.container}>
      <App key={launch.count} services={launchServices} />
      <Pressable
        testID="dev-menu-handle"
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsMenuOpen(true)}
        style={styles.handleTarget}
      >
        <View style={styles.handle} />
      </Pressable>
      {isMenuOpen && (
        <DevMenu
          services={services}
          adServiceName={launch.adServiceName}
          onRelaunch={relaunch}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  handleTarget: { position: 'absolute', left: 0, top: '42%', width: 15, height: 72 },
  handle: {
    flex: 1,
    width: 7,
    borderTopRightRadius: 7,
    borderBottomRightRadius: 7,
    backgroundColor: DARK_PALETTE.logoViolet,
  },
});
