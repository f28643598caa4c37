import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';

const STANDALONE_OFFSET_RATIO = 0.12;

/**
 * An illustration with a title, a message and an optional `{ label, onPress, variant }` action.
 * `isStandalone` moves it toward the middle of a screen that has nothing else.
 */
export default function EmptyState({
  illustration: Illustration,
  title,
  message,
  action,
  isStandalone,
}) {
  const { height } = useWindowDimensions();
  const marginTop = isStandalone ? height * STANDALONE_OFFSET_RATIO : 0;
  return (
    <View style={[styles.container, { marginTop }]}>
      <Illustration size={96} />
      <AppText variant="value" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 8, paddingVertical: 28 },
  title: { marginTop: 14 },
  message: { maxWidth: 320, marginTop: 6 },
  action: { minWidth: 180, marginTop: 20 },
});
