import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 844, height: 390 } });

test('an empty day shows New page without scrolling', async ({ app }) => {
  await app.launchWithTab('Work');
  await expect(app.getButton('New page')).toBeInViewport({ ratio: 1 });
});
