import { millisecondsInMinute } from 'date-fns/constants';

export const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * millisecondsInMinute;
const MAX_ATTEMPT_COUNT = 5;
/** From Arabic and Persian number pads. The last hex digit of each code point is its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export type CodeRefusal = 'wrongCode' | 'expiredCode' | 'noAttemptsLeft';

/**
 * Accepts typed digits, and pastes such as "123 456" or a whole sentence from the email.
 * A complete code that is appended to `previousCode`, by a paste or autofill, replaces it.
 */
export function extractCode(input: string, previousCode: string): string {
  const appendedCode = input.startsWith(previousCode)
    ? findDigits(input.slice(previousCode.length))
    : '';
  return appendedCode.length === CODE_LENGTH ? appendedCode : findDigits(input);
}

function findDigits(input: string): string {
  const text = input
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  return /\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** The server gives one answer for every bad code, so the app infers the reason from its limits. */
export function inferCodeRefusal(failedAttemptCount: number, codeAgeMs: number): CodeRefusal {
  if (codeAgeMs >= CODE_LIFETIME_MS) return 'expiredCode';
  return failedAttemptCount >= MAX_ATTEMPT_COUNT ? 'noAttemptsLeft' : 'wrongCode';
}
