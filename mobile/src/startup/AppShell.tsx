import { useEffect, type ReactElement } from 'react';
import { ToastHost } from '../components/ToastHost';
import { useServices } from '../device/ServicesContext';
import { RecorderFrame } from '../features/audio/bar/RecorderFrame';
import { CalendarProvider } from '../features/calendar/CalendarProvider';
import { UnsavedPageBanner } from '../features/editor/UnsavedPageBanner';
import { LockGate } from '../features/lock/LockGate';
import { useGetSettingsQuery } from '../features/settings/settingsApi';
import { SettingsContext } from '../features/settings/SettingsContext';
import { RootNavigator } from '../navigation/RootNavigator';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useRuntime } from './runtime';

/** Applies the stored settings, and renders navigation with the layers above it. */
export function AppShell(): ReactElement | null {
  const { systemUi } = useServices();
  const { toasts } = useRuntime();
  const { data: settings, error } = useGetSettingsQuery();
  const appearance = settings?.appearance;

  useEffect(() => {
    if (appearance) systemUi.setAppearance(appearance);
  }, [appearance, systemUi]);

  if (!settings && error) throw new Error('cannot read the settings table', { cause: error });
  if (!settings) return null;
  return (
    <SettingsContext value={settings}>
      <ThemeProvider appearance={settings.appearance}>
        <CalendarProvider>
          <LockGate>
            <RecorderFrame>
              <RootNavigator onReady={systemUi.hideSplashScreen} />
              <UnsavedPageBanner />
              <ToastHost toasts={toasts} />
            </RecorderFrame>
          </LockGate>
        </CalendarProvider>
      </ThemeProvider>
    </SettingsContext>
  );
}
