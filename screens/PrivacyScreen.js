import { StyleSheet } from 'react-native';
import Card from '../components/Card';
import FeatureRow from '../components/FeatureRow';
import Headline from '../components/Headline';
import ShieldIllustration from '../components/illustrations/ShieldIllustration';
import { ScrollScreen } from '../components/Screen';

const PRIVACY_FACTS = [
  {
    icon: 'document-outline',
    title: 'Only your lists are kept',
    description:
      'Bothways saves usernames and dates, then deletes its copy of the ZIP. Your own file is never changed.',
  },
  {
    icon: 'cloud-offline-outline',
    title: 'Left out of backups',
    description:
      'Your history isn’t backed up and doesn’t move to a new phone. Keep your ZIPs and you can import them again.',
  },
  {
    icon: 'open-outline',
    title: 'You decide what leaves',
    description:
      'A username goes to another app only when you tap Open in Instagram. The share card has none.',
  },
  {
    icon: 'card-outline',
    title: 'Purchases and ads see no lists',
    description:
      'Your app store handles Premium. Neither it nor an ad is given anything you import.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleted means gone',
    description: 'When you delete an import or all data, it can’t be recovered from the app.',
  },
];

export default function PrivacyScreen() {
  return (
    <ScrollScreen>
      <Headline
        illustration={ShieldIllustration}
        size={88}
        title="It all stays on this phone"
        message="No password, no sign-in, no server and no analytics. Bothways never follows, unfollows, likes or posts for you."
      />
      <Card style={styles.card}>
        {PRIVACY_FACTS.map((fact) => (
          <FeatureRow key={fact.title} {...fact} />
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 18 },
});
