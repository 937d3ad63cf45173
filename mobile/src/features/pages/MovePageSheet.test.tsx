import { act, screen, userEvent } from '@testing-library/react-native';
import { createNotebook } from '../../../test/notebook';
import { pressButton, renderApp } from '../../../test/renderApp';
import { moveToTrash } from '../trash/trashRepository';

test('the selection returns to the page’s Tab when sync deletes the chosen one', async () => {
  const { services, database, addTab, addPage } = await createNotebook();
  const journalTabId = await addTab('Journal');
  await addPage({ title: 'Stand-up' });
  renderApp(services);
  await pressButton(/^Work/);
  await pressButton(/^Stand-up/);
  await pressButton(/Work · Fri/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Journal' }));
  await act(() => moveToTrash(database, { entity: 'tab', id: journalTabId }));
  expect(await screen.findByRole('radio', { name: 'Work', checked: true })).toBeOnTheScreen();
});
