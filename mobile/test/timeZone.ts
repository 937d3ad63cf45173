// A test's `process.env` is a copy, and only the real one changes the time zone.
const { env } = process.getBuiltinModule('process');

/** Calls the synchronous `operation` with the device in `timeZone`. */
export function runInTimeZone<Result>(timeZone: string, operation: () => Result): Result {
  const originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = timeZone;
  try {
    return operation();
  } finally {
    env.TZ = originalTimeZone;
  }
}
