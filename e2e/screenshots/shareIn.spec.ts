import { test } from '../support/screenshotFixtures';
import { buildPdfFile, buildTextFile, OVERSIZED_TEXT } from '../support/testFiles';

test('Share-in', async ({ app, attachments, capture, page }) => {
  await app.launchSample();
  await attachments.shareIn({ files: [await buildPdfFile('Worktop quote.pdf')] });
  await capture('share-in', page.getByRole('radio', { name: 'Vendor call' }));
  const files = ['Costs.xlsx', 'Kick-off.pptx', 'Drawings.zip', 'Brief.docx'].map((name) =>
    buildTextFile(name, 'x'),
  );
  await attachments.shareIn({ files: [...files, buildTextFile('Agenda.pdf', '')] });
  await capture('share-in-several', app.getButton('Show 1 more file'));
  await attachments.shareIn({});
  await capture('share-in-empty', app.getHeading('Nothing came through'));
});

test('Share-in without a Tab', async ({ app, attachments, capture }) => {
  await app.launch();
  await attachments.shareIn({ text: 'https://example.com/guides/oiling-an-oak-worktop' });
  await app.press('Use offline only');
  await capture('share-in-no-tab', app.getButton('Create a Tab first'));
});

test('Share-in errors, with the longest names', async ({ app, attachments, capture, page }) => {
  await app.launch({ sample: 'extreme' });
  await attachments.shareIn({ text: 'Ask the surveyor about the chimney' });
  await app.setControls({ isDiskFull: true });
  await app.press(/^Add to /);
  await capture('share-in-save-failed', page.getByRole('alert'));
  await app.press('Cancel');
  await attachments.shareIn({ text: OVERSIZED_TEXT });
  await app.press(/^Add to /);
  await capture('share-in-too-long', page.getByRole('alert'));
});
