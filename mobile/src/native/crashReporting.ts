import * as Sentry from '@sentry/react-native';
import type { CrashReporting } from '../device/crashReporting';
import { keepBundleFrames, scrubEvent } from '../features/crashReports/scrubEvent';

const OPTIONS: Sentry.ReactNativeOptions = {
  beforeSend: scrubEvent,
  defaultIntegrations: false,
  maxBreadcrumbs: 0,
  sendClientReports: false,
  sendDefaultPii: false,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  // The native SDKs send their own events without `beforeSend`, so they only queue and upload ours.
  enableAppHangTracking: false,
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableWatchdogTerminationTracking: false,
};

export function createCrashReporting(
  dsn: string | undefined,
  transportOption: Pick<Sentry.ReactNativeOptions, 'transport'> = {},
): CrashReporting {
  return {
    isConfigured: Boolean(dsn),
    start() {
      if (!dsn) return;
      Sentry.init({
        ...OPTIONS,
        ...transportOption,
        dsn,
        integrations: [
          Sentry.reactNativeErrorHandlersIntegration(),
          Sentry.nativeReleaseIntegration(),
          // Must precede the rewrite, which gives every frame the bundle's file name.
          { name: 'KeepBundleFrames', processEvent: keepBundleFrames },
          Sentry.createReactNativeRewriteFrames(),
        ],
      });
    },
    stop: () => void Sentry.close(),
    reportRenderError(error) {
      Sentry.captureException(error, { mechanism: { type: 'errorBoundary', handled: false } });
    },
  };
}
