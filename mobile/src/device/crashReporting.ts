export interface CrashReporting {
  /** False in a build without a DSN, where `start` has no effect. */
  isConfigured: boolean;
  /** Reports uncaught errors and unhandled rejections until `stop`. */
  start: () => void;
  stop: () => void;
  /** Reports an error that reached the root error boundary. It has no effect while stopped. */
  reportRenderError: (error: unknown) => void;
}
