import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import FeatureRow from '../components/FeatureRow';
import { ScrollScreen } from '../components/Screen';
import TopBar from '../components/TopBar';
import WelcomePreview from '../components/welcome/WelcomePreview';
import { useStartImport } from '../hooks/useStartImport';

const FEATURES = [
  {
    icon: 'key-outline',
    title: 'No password',
    description: 'It reads the export Instagram gives you.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Stays on your phone',
    description: 'Your lists are never uploaded.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Never acts for you',
    description: 'No follows, unfollows, likes or posts.',
  },
];

export default function WelcomeScreen() {
  const navigation = useNavigation();
  const startImport = useStartImport();
  return (
    <ScrollScreen
      hasHeader={false}
      topBar={<TopBar />}
      footer={
        <>
          <Button label="Import ZIP" onPress={startImport} />
          <Button
            label="How to get your file"
            variant="secondary"
            onPress={() => navigation.navigate('Guide')}
          />
        </>
      }
    >
      <View style={styles.content}>
        <WelcomePreview />
        <AppText variant="largeTitle" role="heading" style={styles.title}>
          See who doesn’t follow you back
        </AppText>
        {FEATURES.map((feature) => (
          <FeatureRow key={feature.title} {...feature} />
        ))}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: 8, paddingTop: 6 },
  title: { maxWidth: 300, marginTop: 4 },
});
