import { useState } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ChipGroup from '../components/ChipGroup';
import { ScrollScreen } from '../components/Screen';
import { formatLocalDate } from '../utils/format';
import { AD_SERVICES } from './createDevServices';
import { buildSample } from './buildSample';
import { SAMPLE_EXPORTS } from './exports/samples';
import { FAKE_PRODUCTS, getDateInDays } from './FakeBilling';

const toOptions = (values) => values.map((value) => ({ value, label: value }));

const SAMPLE_OPTIONS = SAMPLE_EXPORTS.map(({ id, label }) => ({ value: id, label }));
const OUTCOME_OPTIONS = toOptions(['success', 'cancel', 'failure', 'offline']);
const DELAY_OPTIONS = [0, 2, 20].map((seconds) => ({
  value: seconds * 1000,
  label: `${seconds} s`,
}));
const PRODUCT_COUNT_OPTIONS = [
  { value: 2, label: 'Both' },
  { value: 1, label: 'Yearly only' },
  { value: 0, label: 'None' },
];
const EXPIRY_OPTIONS = [
  { value: null, label: 'No subscription' },
  { value: 365, label: 'In a year' },
  { value: 20 / 86_400, label: 'In 20 s' },
];

function Section({ title, ...chipProps }) {
  return (
    <View>
      <AppText variant="label">{title}</AppText>
      <ChipGroup label={title} {...chipProps} />
    </View>
  );
}

export default function DevMenu({ services, adServiceName, onRelaunch, onClose }) {
  const { billing } = services;
  const [billingSettings, setBillingSettings] = useState(billing.getSettings);
  const [sampleId, setSampleId] = useState(null);
  const [isBuilding, setIsBuilding] = useState(false);
  const { products, outcome, delayMs, expiresAt } = billingSettings;

  function configureBilling(changes) {
    billing.configure(changes);
    setBillingSettings(billing.getSettings());
  }

  // The app reads the entitlement at launch.
  function setExpiry(dayCount) {
    configureBilling({ expiresAt: dayCount === null ? null : getDateInDays(dayCount) });
    onRelaunch();
  }

  async function queueSample(selectedId) {
    setSampleId(selectedId);
    setIsBuilding(true);
    services.queueFile(await buildSample(selectedId));
    setIsBuilding(false);
  }

  return (
    <Modal onRequestClose={onClose}>
      <SafeAreaProvider>
        <ScrollScreen
          hasHeader={false}
          isCentered
          footer={<Button label="Done" isBusy={isBuilding} onPress={onClose} />}
        >
          <AppText variant="title">Dev menu</AppText>
          <Section
            title="Sample for the next “Import ZIP”"
            options={SAMPLE_OPTIONS}
            selectedValue={sampleId}
            onSelect={queueSample}
          />
          <Section
            title="Store products"
            options={PRODUCT_COUNT_OPTIONS}
            selectedValue={products.length}
            onSelect={(count) => configureBilling({ products: FAKE_PRODUCTS.slice(0, count) })}
          />
          <Section
            title="Store outcome"
            options={OUTCOME_OPTIONS}
            selectedValue={outcome}
            onSelect={(value) => configureBilling({ outcome: value })}
          />
          <Section
            title="Store delay"
            options={DELAY_OPTIONS}
            selectedValue={delayMs}
            onSelect={(value) => configureBilling({ delayMs: value })}
          />
          <Section
            title={`Premium expires${expiresAt ? `: ${formatLocalDate(expiresAt)}` : ''}`}
            options={EXPIRY_OPTIONS}
            selectedValue={expiresAt}
            onSelect={setExpiry}
          />
          <Section
            title="Ad banner"
            options={toOptions(Object.keys(AD_SERVICES))}
            selectedValue={adServiceName}
            onSelect={(value) => onRelaunch({ adServiceName: value })}
          />
        </ScrollScreen>
      </SafeAreaProvider>
    </Modal>
  );
}
