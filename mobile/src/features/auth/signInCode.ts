import { millisecondsInMinute } from 'date-fns/constants';

export const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * millisecondsInMinute;
const MAX_ATTEMPT_COUNT = 5;

export type CodeRefusal = 'wrongCode' | 'expiredCode' | 'noAttemptsLeft';

/** Accepts typed digits, and pastes such as "123 456" or a whole sentence from the email. */
export function extractCode(input: string): string {
  const text = input.normalize('NFKC');
  return /\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** The server gives one answer for every bad code, so the app infers the reason from its limits. */
export function inferCodeRefusal(failedAttemptCount: number, codeAgeMs: number): CodeRefusal {
  if (codeAgeMs >= CODE_LIFETIME_MS) return 'expiredCode';
  return failedAttemptCount >= MAX_ATTEMPT_COUNT ? 'noAttemptsLeft' : 'wrongCode';
}
