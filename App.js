import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from './constants/typography';
import AppProviders from './contexts/AppProviders';
import { useLaunch } from './hooks/useLaunch';
import { usePalette } from './hooks/useTheme';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/RecoveryScreen';

function RenderErrorScreen({ resetErrorBoundary }) {
  return <RecoveryScreen cause="renderError" onRetry={resetErrorBoundary} />;
}

function LaunchedApp({ launch }) {
  if (launch.status !== 'ready') {
    return <RecoveryScreen cause={launch.status} onRetry={launch.relaunch} />;
  }
  return (
    <AppProviders appServices={launch.appServices} storedData={launch.storedData}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}

/** `services` holds the device adapters, `billing` and `ads`. The entry point chooses them. */
export default function App({ services }) {
  const palette = usePalette();
  const launch = useLaunch(services);
  // If a font fails to load, text falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = launch.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) services.splashScreen.hide();
  }, [services, isLoading]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>{!isLoading && <LaunchedApp launch={launch} />}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
