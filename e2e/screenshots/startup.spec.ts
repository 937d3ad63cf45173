import { test } from '../support/screenshotFixtures';

test('welcome', async ({ app, capture }) => {
  await app.launch();
  await capture('welcome', app.getButton('Use offline only'));
});

test('a database that does not open', async ({ app, capture }) => {
  await app.launch({ controls: { isDatabaseUnavailable: true } });
  await capture('startup-database-error', app.getButton('Retry'));
});

test('the error boundary', async ({ app, capture }) => {
  await app.launch({ controls: { failingSql: 'FROM settings' } });
  await capture('startup-crash', app.getHeading('Something went wrong'));
});
