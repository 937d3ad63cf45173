import type { ErrorEvent, Event, Exception } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE_FILE_PATTERN = /(index\.android\.bundle|main\.jsbundle)$/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;

function pickFields<Source extends object, Key extends keyof Source>(
  source: Source,
  keys: Key[],
): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

/** A stack starts with the error's message, so a line of note text can be parsed as a frame. */
export function keepBundleFrames(event: Event): Event {
  for (const { stacktrace } of event.exception?.values ?? []) {
    if (!stacktrace?.frames) continue;
    stacktrace.frames = stacktrace.frames.filter(({ filename = '' }) =>
      BUNDLE_FILE_PATTERN.test(filename),
    );
  }
  return event;
}

function scrubException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value: '[removed]',
    ...(mechanism && { mechanism: pickFields(mechanism, ['type', 'handled']) }),
    stacktrace: {
      // Sentry restores the function names from the source map.
      frames: (stacktrace?.frames ?? []).map((frame) =>
        pickFields(frame, ['filename', 'lineno', 'colno', 'in_app']),
      ),
    },
  };
}

/** Rebuilds `event` from an allowlist, so that a field that a later SDK adds is not sent. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pickFields(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'environment',
      'release',
      'dist',
      'sdk',
    ]),
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: (event.exception?.values ?? []).map(scrubException) },
  };
}
