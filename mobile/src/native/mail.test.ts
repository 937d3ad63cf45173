import { composeAsync } from 'expo-mail-composer';
import { Share } from 'react-native';
import { mail } from './mail';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('./outgoingFiles', () => ({
  createNamedCopy: ({ name }: { name: string }) => Promise.resolve(`file:///outgoing/${name}`),
}));

test('composes plain text with recipients and attachments', async () => {
  const message = {
    recipients: ['notes@example.com'],
    subject: 'Plan',
    body: '<b>Text</b>',
    attachments: [{ uri: 'file:///documents/1.pdf', name: 'Plan.pdf', mime: 'application/pdf' }],
  };
  await mail.composeMessage(message);
  expect(composeAsync).toHaveBeenCalledWith({
    ...message,
    attachments: ['file:///outgoing/Plan.pdf'],
    isHtml: false,
  });
});

test('gives the share sheet the subject on both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await mail.shareText({ subject: 'Plan', body: 'Text' });
  expect(share).toHaveBeenCalledWith({ title: 'Plan', message: 'Text' }, { subject: 'Plan' });
});
