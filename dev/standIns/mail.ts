import type { Mail, MailMessage } from '@daybinder/mobile/src/device/mail';

function showMessage(heading: string, message: MailMessage): Promise<void> {
  const { recipients = [], subject, body, attachments = [] } = message;
  const lines = [
    heading,
    ...recipients.map((recipient) => `To: ${recipient}`),
    `Subject: ${subject}`,
    ...attachments.map(({ name }) => `Attachment: ${name}`),
    '',
    body,
  ];
  window.alert(lines.join('\n'));
  return Promise.resolve();
}

/** Shows the message in a browser dialog and sends nothing. */
export const mail: Mail = {
  canCompose: () => Promise.resolve(!window.preview.hasNoMailAccount),
  composeMessage: (message) => showMessage('Mail composer', message),
  shareText: ({ subject, body }) => showMessage('Share sheet', { subject, body }),
};
