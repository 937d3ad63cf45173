import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceServices } from './device/DeviceServices';
import { ServicesContext } from './device/ServicesContext';
import { i18n } from './i18n/i18n';
import { AppShell } from './startup/AppShell';
import { CrashScreen } from './startup/CrashScreen';
import { RuntimeProvider } from './startup/RuntimeProvider';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: DeviceServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider appearance="system">
                <RuntimeProvider>
                  {/* Inside the runtime, so that unsaved text survives a render error. */}
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={services.crashReporting.reportRenderError}
                  >
                    <AppShell />
                  </ErrorBoundary>
                </RuntimeProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
