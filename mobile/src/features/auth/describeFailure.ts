import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { ApiError } from '../../api/ApiError';
import { i18n } from '../../i18n/i18n';

/** Returns the message for a failure that any account request can have. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('auth.errors.deviceFailure');
  if (error.code === 'internal' || error.code === 'unavailable') {
    return i18n.t('auth.errors.serverFailure');
  }
  if (error.code !== 'rate_limited') return i18n.t('auth.errors.noConnection');
  const minutes = Math.ceil((error.retryAfterSec ?? 1) / secondsInMinute);
  return minutes > minutesInHour
    ? i18n.t('auth.errors.waitHours', { hours: Math.ceil(minutes / minutesInHour) })
    : i18n.t('auth.errors.waitMinutes', { count: minutes });
}
