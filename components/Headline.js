import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

/** The centered lead of a full-screen step. A screen reader announces the title. */
export default function Headline({ illustration: Illustration, size = 104, title, message }) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {Illustration && <Illustration size={size} />}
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
