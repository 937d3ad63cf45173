import { useTranslation } from 'react-i18next';
import type { MailMessage } from '../../device/mail';
import { useServices } from '../../device/ServicesContext';
import { useRuntime } from '../../startup/runtime';

/**
 * Returns a function that opens `message` in the mail composer. With no mail account it opens the
 * share sheet, which takes the subject and body only.
 */
export function useSendMail(): (message: MailMessage) => Promise<void> {
  const { t } = useTranslation();
  const { mail } = useServices();
  const { toasts } = useRuntime();

  return async (message) => {
    try {
      if (await mail.canCompose()) await mail.composeMessage(message);
      else await mail.shareText(message);
    } catch {
      toasts.show({ message: t('mail.failed') });
    }
  };
}
