import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { SheetProvider } from './components/sheets/SheetProvider';
import { ToastProvider } from './components/Toast';
import type { ThemePreference } from './domain/ledger/settings';
import { useAppTheme } from './hooks/useAppTheme';
import { useBackgroundWork } from './hooks/useBackgroundWork';
import { AppDataContext, useSetting } from './hooks/useLedger';
import { ServicesContext, useServices } from './hooks/useServices';
import { i18n } from './locales/i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import type { InitialRoute } from './screens/startup/InitialRoute';
import { LoadingScreen } from './screens/startup/LoadingScreen';
import { PreviewScreen } from './screens/startup/PreviewScreen';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import { TimeoutScreen } from './screens/startup/TimeoutScreen';
import { useOpenedLedger } from './screens/startup/useOpenedLedger';
import type { Services } from './services/Services';
import type { OpenProblem } from './state/openLedger';
import { FONT_SOURCES } from './theme/fonts';
import { TextFitProvider } from './theme/TextFit';
import { lightTheme } from './theme/theme';

function RunningApp({ initialRoute }: { initialRoute: InitialRoute | null }): ReactElement {
  useBackgroundWork();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <AppNavigator initialRoute={initialRoute} />
    </ErrorBoundary>
  );
}

function ThemedRoot({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}): ReactElement {
  const theme = useAppTheme(preference);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ToastProvider>{children}</ToastProvider>
    </ThemeProvider>
  );
}

function OpenedApp({
  problem,
  initialRoute,
  onReopen,
}: {
  problem: OpenProblem | null;
  initialRoute: InitialRoute | null;
  onReopen: () => void;
}): ReactElement {
  return (
    <ThemedRoot preference={useSetting('theme')}>
      {problem === null ? (
        <RunningApp initialRoute={initialRoute} />
      ) : (
        <SheetProvider>
          <RecoveryScreen problem={problem} onReopen={onReopen} />
        </SheetProvider>
      )}
    </ThemedRoot>
  );
}

function Startup(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { opened, preview, requestedRoute, hasTimedOut, reopenLedger, requestRoute } =
    useOpenedLedger(useServices());
  // Without its font the app is still usable, in the system font.
  const canDrawText = areFontsLoaded || fontError !== null || hasTimedOut;

  if (opened !== null && canDrawText) {
    return (
      <AppDataContext value={opened.data}>
        <OpenedApp problem={opened.problem} initialRoute={requestedRoute} onReopen={reopenLedger} />
      </AppDataContext>
    );
  }
  if (hasTimedOut) {
    return (
      <ThemedRoot preference="system">
        <TimeoutScreen onRetry={reopenLedger} />
      </ThemedRoot>
    );
  }
  if (preview !== null && canDrawText) {
    return (
      <ThemedRoot preference={preview.theme}>
        <PreviewScreen preview={preview} onRequestRoute={requestRoute} />
      </ThemedRoot>
    );
  }
  return (
    <ThemeProvider theme={lightTheme}>
      <LoadingScreen />
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <TextFitProvider>
                <Startup />
              </TextFitProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
