import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsShortScreen } from '../hooks/useScreenSize';
import AppText from './AppText';

const SHORT_SCREEN_SCALE = 0.65;

/** The centered lead of a full-screen step. A screen reader announces the title. */
export default function Headline({ illustration: Illustration, size = 104, title, message }) {
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Illustration size={size * scale} />
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: 8, paddingBottom: 12 },
  title: { marginTop: 8 },
  message: { maxWidth: '100%' },
});
