import { expect, test } from '../support/fixtures';

const ENTRIES = [
  {
    day: /^Monday/,
    tab: 'Work',
    title: 'Week ahead',
    lines: ['Draft the plan.', 'Call the vendor.'],
  },
  { day: /^Tuesday/, tab: 'Kitchen', title: 'Tiles', lines: ['The green glaze costs €42/m².'] },
  {
    day: /^Wednesday/,
    tab: 'Journal',
    title: 'Rain',
    lines: ['Read in the café until it stopped.'],
  },
  {
    day: /^Thursday/,
    tab: 'Work',
    title: 'Review',
    lines: ['The short form won.', '', 'Ship it.'],
  },
  {
    day: /^Friday/,
    tab: 'Work',
    title: 'Contract',
    lines: Array.from(
      { length: 1000 },
      (_, index) => `Clause ${index}: the supplier delivers the goods within thirty days.`,
    ),
  },
  { day: /^Saturday/, tab: 'Kitchen', title: 'Fitter', lines: ['Can start on 1 March.'] },
  { day: /^Sunday/, tab: 'Journal', title: 'Ridge walk', lines: ['Frost on the gate 🥶'] },
];

test('a week of notes in three Tabs is intact after a restart', async ({ app, editor, page }) => {
  await app.launch();
  await app.press('Use offline only');
  for (const name of ['Work', 'Journal', 'Kitchen']) await app.createTab(name);
  await app.openCard('Work');
  for (const { day, tab, title, lines } of ENTRIES) {
    await page.getByRole('tab', { name: tab }).click();
    await app.choose(day);
    await app.getHeading('No notes for this day').waitFor();
    await editor.startPage();
    await editor.paste({ 'text/plain': lines.join('\n') });
    await editor.title.pressSequentially(title);
    await app.press('Back');
    await app.getCard(title).waitFor();
  }

  await page.reload();

  await app.openCard('Work');
  for (const { day, tab, title, lines } of ENTRIES) {
    await page.getByRole('tab', { name: tab }).click();
    await app.choose(day);
    await app.openCard(title);
    expect(await editor.readLines()).toEqual(lines);
    await app.press('Back');
  }
});
