import type { OutgoingFile } from './fileSharing';

export interface MailMessage {
  recipients?: string[];
  /** One line. */
  subject: string;
  /** Plain text. */
  body: string;
  attachments?: OutgoingFile[];
}

export interface Mail {
  /** False when the device has no mail account (iOS) or no mail app (Android). */
  canCompose: () => Promise<boolean>;
  /** Opens the system's composer. Resolves when it closes, whether or not the user sent. */
  composeMessage: (message: MailMessage) => Promise<void>;
  /** Opens the share sheet with the text of a message. */
  shareText: (message: Pick<MailMessage, 'subject' | 'body'>) => Promise<void>;
}
