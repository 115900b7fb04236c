import { type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastProvider } from './components/feedback/ToastProvider';
import { DeviceServicesProvider } from './device/DeviceServicesContext';
import { AppServicesContext } from './hooks/useAppServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/createAppServices';
import { startAppServices } from './services/startAppServices';
import { useAppSelector } from './store/hooks';
import { selectPreferences } from './store/preferencesSlice';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: AppServices }): ReactElement {
  const { device, i18n, store } = services;

  // Above the error boundary, so that the punch queue keeps sending after a screen has crashed.
  useEffect(() => startAppServices(services), [services]);

  function handleError(error: unknown): void {
    device.crashReporter.reportError(error);
    void device.hideSplashScreen();
  }

  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary onError={handleError}>
        <StoreProvider store={store}>
          <AppServicesContext value={services}>
            <DeviceServicesProvider services={device}>
              <ThemedApp />
            </DeviceServicesProvider>
          </AppServicesContext>
        </StoreProvider>
      </ErrorBoundary>
    </I18nextProvider>
  );
}

function ThemedApp(): ReactElement {
  const { appearance } = useAppSelector(selectPreferences);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider appearance={appearance}>
          <ToastProvider>
            <RootNavigator />
          </ToastProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
