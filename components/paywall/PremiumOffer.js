import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePaywall } from '../../hooks/usePaywall';
import Button from '../Button';
import CloseButton from '../CloseButton';
import Footnote from '../Footnote';
import Headline from '../Headline';
import PremiumIllustration from '../illustrations/PremiumIllustration';
import Notice from '../Notice';
import { ScrollScreen } from '../Screen';
import BenefitList from './BenefitList';
import PlanPicker, { PlanSkeletons } from './PlanPicker';

export default function PremiumOffer({ subtitle, onClose }) {
  const paywall = usePaywall();
  const { productsStatus, activeRequest, message } = paywall;
  const isRequestActive = activeRequest !== null;
  useAnnouncement(message);

  const footer = (
    <>
      {message && <Notice isWarning message={message} />}
      {productsStatus === 'error' ? (
        <Button
          label="Try again"
          variant="premium"
          isDisabled={isRequestActive}
          onPress={paywall.reloadProducts}
        />
      ) : (
        <Button
          label="Subscribe"
          variant="premium"
          isBusy={activeRequest === 'purchase'}
          isDisabled={isRequestActive || productsStatus === 'pending'}
          onPress={paywall.purchase}
        />
      )}
      <Button
        label="Restore"
        variant="plain"
        isBusy={activeRequest === 'restore'}
        isDisabled={isRequestActive}
        onPress={paywall.restore}
      />
      <Footnote>{paywall.renewalTerms}</Footnote>
    </>
  );

  return (
    <ScrollScreen hasHeader={false} topBar={<CloseButton onPress={onClose} />} footer={footer}>
      <Headline
        illustration={PremiumIllustration}
        size={76}
        title="Bothways Premium"
        message={subtitle}
      />
      <BenefitList />
      {productsStatus === 'pending' && <PlanSkeletons />}
      {productsStatus === 'success' && (
        <PlanPicker
          products={paywall.products}
          selectedProductId={paywall.selectedProduct.id}
          isDisabled={isRequestActive}
          onSelect={paywall.selectProduct}
        />
      )}
    </ScrollScreen>
  );
}
