import { millisecondsInDay } from 'date-fns/constants';
import type { Timestamp } from '../../db/entities';

export const TRASH_RETENTION_DAYS = 30;

/** Rows deleted at or before the returned time have expired. */
export function computeExpiryCutoff(now: Date): Timestamp {
  return new Date(now.getTime() - TRASH_RETENTION_DAYS * millisecondsInDay).toISOString();
}

export function countDaysLeft(deletedAt: Timestamp, now: Date): number {
  const elapsedDays = Math.max(
    0,
    Math.floor((now.getTime() - Date.parse(deletedAt)) / millisecondsInDay),
  );
  return Math.max(1, TRASH_RETENTION_DAYS - elapsedDays);
}
