import { StyleSheet, Switch, View } from 'react-native';
import { REMINDER_INTERVALS_IN_DAYS } from '../../constants/premium';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useReminder } from '../../contexts/ReminderContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStoredData } from '../../contexts/StoredDataContext';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useReportFailure } from '../../hooks/useReportFailure';
import { usePalette } from '../../hooks/useTheme';
import { formatLocalDate } from '../../utils/format';
import AppText from '../AppText';
import Notice from '../Notice';
import SegmentedControl from '../SegmentedControl';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

const SWITCH_LABEL = 'Remind me to import';
const INTERVAL_OPTIONS = REMINDER_INTERVALS_IN_DAYS.map((value) => ({
  value,
  label: `${value} days`,
}));

function describeSchedule({ status, date }) {
  if (status === 'scheduled') return `Next reminder: ${formatLocalDate(date)}`;
  if (status === 'failed') return 'The reminder couldn’t be scheduled. Turn it off and on again.';
  return 'Counted from your latest import, once you have one.';
}

export default function ReminderGroup() {
  const palette = usePalette();
  const { links } = useServices();
  const { isPremium } = useEntitlement();
  const { settings, saveSettings } = useStoredData();
  const reminder = useReminder();
  const openPaywall = useOpenPaywall();
  const reportFailure = useReportFailure();

  function toggleReminder(shouldEnable) {
    if (isPremium) reportFailure(reminder.setIsEnabled(shouldEnable));
    else openPaywall('Get a reminder when it’s time for a new file.');
  }

  const openSystemSettings = () =>
    reportFailure(links.openSystemSettings(), 'Couldn’t open your phone’s settings.');

  return (
    <SettingsGroup title="Reminder" isLocked={!isPremium}>
      <SettingsRow icon="notifications-outline" label={SWITCH_LABEL}>
        <Switch
          accessibilityLabel={SWITCH_LABEL}
          value={reminder.isEnabled}
          onValueChange={toggleReminder}
          trackColor={{ false: palette.border, true: palette.accent }}
          thumbColor={palette.onDarkFill}
        />
      </SettingsRow>
      {reminder.isEnabled && (
        <View style={styles.details}>
          <SegmentedControl
            label="Days after an import"
            options={INTERVAL_OPTIONS}
            selectedValue={settings.reminderDays}
            onSelect={(reminderDays) => reportFailure(saveSettings({ reminderDays }))}
          />
          <AppText variant="secondary" color="mutedText">
            {describeSchedule(reminder.schedule)}
          </AppText>
        </View>
      )}
      {isPremium && reminder.isPermissionDenied && (
        <View style={styles.details}>
          <Notice
            isWarning
            icon="notifications-off-outline"
            message="Notifications are off for Bothways. Allow them, then turn the reminder on."
            action={{ label: 'Open system settings', onPress: openSystemSettings }}
          />
        </View>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, paddingHorizontal: 16, paddingBottom: 14 },
});
