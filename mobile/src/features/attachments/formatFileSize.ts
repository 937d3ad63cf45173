import { i18n } from '../../i18n/i18n';

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return i18n.t('attachments.size.kilobytes', { size: kilobytes });
  const megabytes = kilobytes / 1024;
  return megabytes < 1000
    ? i18n.t('attachments.size.megabytes', { size: Number(megabytes.toFixed(1)) })
    : i18n.t('attachments.size.gigabytes', { size: Number((megabytes / 1024).toFixed(1)) });
}
