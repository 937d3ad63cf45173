import { expect, test } from '../support/fixtures';
import { buildPdfFile, buildTextFile } from '../support/testFiles';

test.describe('photos', () => {
  test.beforeEach(async ({ app, attachments }) => {
    await app.launchSample('Journal');
    await app.press('Previous day');
    await app.openCard('Ridge walk');
    await app.press('Summit.jpg');
    await expect(attachments.getPhoto('Summit.jpg')).toBeInViewport({ ratio: 1 });
    // The gallery's gesture layer, inside its last child, gets its size a frame after the first layout.
    await expect(app.page.getByTestId('root').locator('> :last-child > *')).toHaveCSS(
      'height',
      '844px',
    );
  });

  test('a swipe shows the next photo', async ({ app, attachments, page }) => {
    await page.mouse.move(350, 420);
    await page.mouse.down();
    await page.mouse.move(30, 420, { steps: 10 });
    await page.mouse.up();
    await expect(app.getHeading('Pines.jpg')).toBeVisible();
    await expect(attachments.getPhoto('Pines.jpg')).toBeInViewport({ ratio: 1 });
  });

  test('the Next button shows the next photo', async ({ app, page }) => {
    await app.press('Next photo');
    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  test('a double tap zooms in', async ({ attachments, page }) => {
    await page.mouse.dblclick(195, 420);
    await expect(attachments.getPhoto('Summit.jpg')).not.toBeInViewport({ ratio: 0.5 });
  });

  test('a pinch zooms in', async ({ attachments, context, page }) => {
    const devTools = await context.newCDPSession(page);
    for (let distance = 20; distance <= 180; distance += 10) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: distance === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { id: 0, x: 195 - distance, y: 420 },
          { id: 1, x: 195 + distance, y: 420 },
        ],
      });
    }
    await expect(attachments.getPhoto('Summit.jpg')).not.toBeInViewport({ ratio: 0.5 });
  });

  test('a tap hides the bars', async ({ app, page }) => {
    await page.mouse.click(195, 420);
    await expect(app.getButton('Share')).toBeHidden();
  });
});

test('the page indicator follows the scroll position of a PDF', async ({
  app,
  attachments,
  page,
}) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('Forecast.pdf');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await attachments.getPdfPage(1).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Page 3 of 3')).toBeVisible();
});

test('a damaged PDF is reported', async ({ app, attachments }) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.openNewFile(buildTextFile('Quote.pdf', 'not a PDF'));
  await expect(app.getHeading('Couldn’t show this PDF')).toBeVisible();
});

test.describe('a protected PDF', () => {
  test.beforeEach(async ({ app, attachments }) => {
    await app.launchSample('Work', 'Vendor call');
    await attachments.openNewFile(await buildPdfFile('Payslip.pdf', { password: 'oak' }));
  });

  test('rejects a wrong password', async ({ app, page }) => {
    await page.getByLabel('PDF password').fill('elm');
    await app.press('Open PDF');
    await expect(page.getByRole('alert')).toHaveText('That password didn’t work. Try again.');
  });

  test('opens with its password', async ({ app, attachments, page }) => {
    await page.getByLabel('PDF password').fill('oak');
    await app.press('Open PDF');
    await expect(attachments.getPdfPage(1)).toBeVisible();
  });
});

test('a spreadsheet opens in the system viewer', async ({ app, attachments }) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.openNewFile(buildTextFile('Prices.csv', 'oak,420'));
  expect((await attachments.receiveFile('Open')).name).toBe('Prices.csv');
});

test('a search result opens its attachment', async ({ app, attachments, page }) => {
  await app.launchSample();
  await app.press('Search notes and tasks');
  await page.getByPlaceholder('Search notes and tasks').fill('forecast');
  await app.openCard('Forecast.pdf');
  await expect(attachments.getPdfPage(1)).toBeVisible();
});
