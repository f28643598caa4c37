import { Image, Platform, View } from 'react-native';
import { APP_ICONS, DEFAULT_ICON_NAME } from '../../constants/appIcons';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStoredData } from '../../contexts/StoredDataContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useReportFailure } from '../../hooks/useReportFailure';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import SettingsGroup from './SettingsGroup';

export default function AppIconGroup() {
  const styles = useStyles();
  const { appIcons } = useServices();
  const { isPremium } = useEntitlement();
  const { settings, saveSettings } = useStoredData();
  const openPaywall = useOpenPaywall();
  const reportFailure = useReportFailure();
  const [, runExclusively] = useExclusiveAction();

  // The setting is saved first, because Android may close the app when its icon changes.
  async function changeIcon(iconName) {
    await saveSettings({ iconName });
    try {
      await appIcons.setIcon(iconName);
    } catch (error) {
      await saveSettings({ iconName: settings.iconName });
      throw error;
    }
  }

  function selectIcon(iconName) {
    if (!isPremium && iconName !== DEFAULT_ICON_NAME) {
      openPaywall('Choose the icon on your home screen.');
      return;
    }
    reportFailure(
      runExclusively(iconName, () => changeIcon(iconName)),
      'Couldn’t change the app icon.',
    );
  }

  return (
    <SettingsGroup title="App icon" isLocked={!isPremium}>
      <View role="radiogroup" aria-label="App icon" style={styles.row}>
        {APP_ICONS.map(({ name, label, preview }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={`${label} icon`}
            aria-checked={name === settings.iconName}
            onPress={() => selectIcon(name)}
            style={[styles.option, name === settings.iconName && styles.selectedOption]}
          >
            <Image source={preview} accessibilityIgnoresInvertColors style={styles.preview} />
          </Touchable>
        ))}
      </View>
      {isPremium && Platform.OS === 'android' && (
        <AppText variant="secondary" color="mutedText" style={styles.note}>
          Bothways may close when the icon changes.
        </AppText>
      )}
    </SettingsGroup>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
  note: { paddingHorizontal: 16, paddingBottom: 12 },
  option: { padding: 3, borderRadius: 19, borderWidth: 2, borderColor: palette.card },
  selectedOption: { borderColor: palette.accent },
  preview: { width: 58, height: 58, borderRadius: 14, borderWidth: 1, borderColor: palette.border },
}));
