import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import Button from '../Button';
import Headline from '../Headline';
import PremiumIllustration from '../illustrations/PremiumIllustration';
import { ScrollScreen } from '../Screen';

const AUTO_CLOSE_DELAY_MS = 1500;

/** Confirms the purchase, then returns to the screen that opened the Paywall. */
export default function PremiumUnlocked({ onClose }) {
  const { haptics } = useServices();

  useEffect(() => {
    haptics.playSuccess();
    const timer = setTimeout(onClose, AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [haptics, onClose]);

  return (
    <ScrollScreen
      hasHeader={false}
      isCentered
      footer={<Button label="Continue" variant="premium" onPress={onClose} />}
    >
      <Headline
        illustration={PremiumIllustration}
        size={132}
        title="Premium is yours"
        message="Everything is unlocked. Thank you for supporting Bothways."
      />
    </ScrollScreen>
  );
}
