import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Share } from 'react-native';
import type { Mail } from '../device/mail';
import { createNamedCopy } from './outgoingFiles';

export const mail: Mail = {
  canCompose: isAvailableAsync,
  async composeMessage(message) {
    const attachments = await Promise.all((message.attachments ?? []).map(createNamedCopy));
    // The status is ignored, because Android always reports `sent`.
    await composeAsync({ ...message, attachments, isHtml: false });
  },
  async shareText({ subject, body }) {
    // Android reads the subject from `title`, and iOS from the options.
    await Share.share({ title: subject, message: body }, { subject });
  },
};
