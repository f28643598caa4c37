import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../constants/layout';
import AppText from './AppText';
import IconButton from './IconButton';
import Logo from './illustrations/Logo';

function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <Logo size={28} />
      <AppText variant="value" role="heading">
        Bothways
      </AppText>
    </View>
  );
}

/** The bar of Welcome and Results: the wordmark, or `children`, and the Settings button. */
export default function TopBar({ children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>{children || <Wordmark />}</View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        size={24}
        color="text"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
