import Footnote from '../components/Footnote';
import { ScrollScreen } from '../components/Screen';
import AppIconGroup from '../components/settings/AppIconGroup';
import DataGroup from '../components/settings/DataGroup';
import PremiumStatusCard from '../components/settings/PremiumStatusCard';
import ReminderGroup from '../components/settings/ReminderGroup';
import { useServices } from '../contexts/ServicesContext';

export default function SettingsScreen() {
  const { appVersion } = useServices();
  return (
    <ScrollScreen>
      <PremiumStatusCard />
      <ReminderGroup />
      <AppIconGroup />
      <DataGroup />
      <Footnote>{`Bothways ${appVersion}\nNot affiliated with Instagram or Meta`}</Footnote>
    </ScrollScreen>
  );
}
