import { MAX_ATTACHMENT_MEGABYTES } from '../../db/limits';
import { i18n } from '../../i18n/i18n';
import type { AttachFailureReason } from './attachFailure';

export function describeAttachFailure(name: string, reason: AttachFailureReason): string {
  return i18n.t(`attachments.failure.${reason}`, { name, limit: MAX_ATTACHMENT_MEGABYTES });
}
