import { act, screen, userEvent } from '@testing-library/react-native';
import { createNotebook } from '../../../test/notebook';
import { pressButton, renderApp } from '../../../test/renderApp';
import type { EditorHostProps } from '../../device/editorHost';
import type { EditorEvent } from '../editor/protocol';

const MESSAGE = /A Conflict copy has the other version/;

async function createOriginalPage() {
  const { services, database, addPage } = await createNotebook();
  const pageId = await addPage({ title: 'Original' });
  const EditorHost = jest.fn<null, [EditorHostProps]>(() => null);
  return {
    addPage,
    addCopy: async () => {
      const copyId = await addPage({ title: 'Conflict copy' });
      await database.query('UPDATE pages SET conflictOfPageId = ? WHERE id = ?', [pageId, copyId]);
    },
    openPage: async (title = 'Original') => {
      renderApp({ ...services, EditorHost });
      await userEvent.press(await screen.findByText(/^Today · /));
      await userEvent.press(await screen.findByText(title));
      await screen.findByRole('button', { name: 'More actions' });
    },
    emitEditorEvent: (event: EditorEvent) =>
      act(() => Promise.resolve(event).then(EditorHost.mock.lastCall?.[0].onEvent)),
  };
}

test('a page opens its Conflict copy', async () => {
  const { addCopy, openPage } = await createOriginalPage();
  await addCopy();
  await openPage();
  await pressButton('Open');
  expect(await screen.findByRole('button', { name: 'Open the original' })).toBeOnTheScreen();
});

test('another page of that day has no banner', async () => {
  const { addPage, addCopy, openPage } = await createOriginalPage();
  await addCopy();
  await addPage({ title: 'Unrelated' });
  await openPage('Unrelated');
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('typing hides the banner of an earlier copy', async () => {
  const { addCopy, openPage, emitEditorEvent } = await createOriginalPage();
  await addCopy();
  await openPage();
  await emitEditorEvent({ type: 'focusChanged', isFocused: true });
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('a copy that arrives during typing shows the banner', async () => {
  const { addCopy, openPage, emitEditorEvent } = await createOriginalPage();
  await openPage();
  await emitEditorEvent({ type: 'focusChanged', isFocused: true });
  await addCopy();
  // The autosave invalidates the page queries, as the commit of a pull does.
  await emitEditorEvent({ type: 'titleChanged', title: 'Edited' });
  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
});
