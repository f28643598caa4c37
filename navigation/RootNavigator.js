import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import Toast from '../components/Toast';
import { useIsSheetOpen } from '../contexts/SheetContext';
import { useSetToast } from '../contexts/ToastContext';
import { usePalette } from '../hooks/useTheme';
import ChartScreen from '../screens/ChartScreen';
import CompareScreen from '../screens/CompareScreen';
import EarliestFollowerScreen from '../screens/EarliestFollowerScreen';
import FollowersScreen from '../screens/FollowersScreen';
import FollowingScreen from '../screens/FollowingScreen';
import GuideScreen from '../screens/GuideScreen';
import HiddenScreen from '../screens/HiddenScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import ImportResultsScreen from '../screens/ImportResultsScreen';
import ImportScreen from '../screens/ImportScreen';
import ManageHiddenScreen from '../screens/ManageHiddenScreen';
import MutualsScreen from '../screens/MutualsScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PendingScreen from '../screens/PendingScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShareCardScreen from '../screens/ShareCardScreen';
import { createNavigationTheme } from './navigationTheme';
import { withRouteImport } from './withRouteImport';

const Stack = createNativeStackNavigator();

const DEFAULT_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 17 },
  headerBackButtonDisplayMode: 'minimal',
};

const ROUTES = [
  { name: 'Home', title: 'Bothways', component: HomeScreen, headerShown: false },
  { name: 'Guide', title: 'How to get your file', component: GuideScreen },
  { name: 'Import', title: 'Import', component: ImportScreen, headerShown: false },
  { name: 'ImportResults', title: 'Results', component: withRouteImport(ImportResultsScreen) },
  { name: 'Followers', title: 'Followers', component: withRouteImport(FollowersScreen) },
  { name: 'Following', title: 'Following', component: withRouteImport(FollowingScreen) },
  { name: 'Mutuals', title: 'Mutual followers', component: withRouteImport(MutualsScreen) },
  { name: 'Pending', title: 'Pending requests', component: withRouteImport(PendingScreen) },
  { name: 'Hidden', title: 'Hidden accounts', component: withRouteImport(HiddenScreen) },
  {
    name: 'EarliestFollower',
    title: 'Earliest follower',
    component: withRouteImport(EarliestFollowerScreen),
  },
  { name: 'Compare', title: 'Compare', component: withRouteImport(CompareScreen) },
  { name: 'Chart', title: 'Followers by date', component: withRouteImport(ChartScreen) },
  { name: 'ShareCard', title: 'Share card', component: withRouteImport(ShareCardScreen) },
  { name: 'History', title: 'History', component: HistoryScreen },
  { name: 'Settings', title: 'Settings', component: SettingsScreen },
  { name: 'ManageHidden', title: 'Hidden accounts', component: ManageHiddenScreen },
  { name: 'Privacy', title: 'Privacy', component: PrivacyScreen },
  {
    name: 'Paywall',
    title: 'Premium',
    component: PaywallScreen,
    headerShown: false,
    presentation: 'modal',
  },
];

export default function RootNavigator() {
  const palette = usePalette();
  const isSheetOpen = useIsSheetOpen();
  const setToast = useSetToast();
  return (
    // A toast belongs to the screen that raised it, and would cover the next one's buttons.
    <NavigationContainer
      theme={createNavigationTheme(palette)}
      onStateChange={() => setToast(null)}
    >
      <BottomSheetModalProvider>
        {/* Keeps a screen reader inside an open sheet, which renders outside this view. */}
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
          <Stack.Navigator screenOptions={DEFAULT_OPTIONS}>
            {ROUTES.map(({ name, component, ...options }) => (
              <Stack.Screen key={name} name={name} component={component} options={options} />
            ))}
          </Stack.Navigator>
        </View>
        <Toast />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
