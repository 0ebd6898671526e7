import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { SheetProvider } from './components/sheets/SheetProvider';
import { ToastProvider } from './components/Toast';
import { useAppTheme } from './hooks/useAppTheme';
import { useBackgroundWork } from './hooks/useBackgroundWork';
import { AppDataContext } from './hooks/useLedger';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './locales/i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import { LoadingScreen } from './screens/startup/LoadingScreen';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import type { Services } from './services/Services';
import { openLedger, type OpenedLedger } from './state/openLedger';
import { FONT_SOURCES } from './theme/fonts';
import { lightTheme } from './theme/theme';

function RunningApp(): ReactElement {
  useBackgroundWork();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <AppNavigator />
    </ErrorBoundary>
  );
}

function OpenedApp({
  opened,
  onReopen,
}: {
  opened: OpenedLedger;
  onReopen: () => void;
}): ReactElement {
  const theme = useAppTheme();
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ToastProvider>
        {opened.problem === null ? (
          <RunningApp />
        ) : (
          <SheetProvider>
            <RecoveryScreen
              problem={opened.problem}
              snapshot={opened.latestSnapshot}
              onReopen={onReopen}
            />
          </SheetProvider>
        )}
      </ToastProvider>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [opened, setOpened] = useState<OpenedLedger | null>(null);
  useEffect(() => void openLedger(services).then(setOpened), [services]);

  function reopen(): void {
    // The loading screen also keeps a second press from opening the store twice at once.
    setOpened(null);
    void openLedger(services).then(setOpened);
  }

  // Without its font the app is still usable, in the system font.
  const isReady = opened !== null && (areFontsLoaded || fontError !== null);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              {isReady ? (
                <AppDataContext value={opened.data}>
                  <OpenedApp opened={opened} onReopen={reopen} />
                </AppDataContext>
              ) : (
                <ThemeProvider theme={lightTheme}>
                  <LoadingScreen />
                </ThemeProvider>
              )}
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
