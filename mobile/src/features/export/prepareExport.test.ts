import { createAttachmentNotebook } from '../../../test/attachments';
import { buildParagraph } from '../../../test/notebook';
import { getAttachmentPath } from '../attachments/attachmentStorage';
import { serializeBody } from '../editor/body';
import { updateSettings } from '../settings/settingsRepository';
import type { ExportedPage } from './exportedPage';
import { MAX_MAIL_ATTACHMENT_BYTES } from './pageMail';
import { prepareExport, type ExportTarget } from './prepareExport';

const MARKUP = '<img src=x onerror=alert(1)> & "q"';
const PHOTO = { kind: 'photo', name: 'Site.jpg', mime: 'image/jpeg' } as const;

async function createExportNotebook() {
  const notebook = await createAttachmentNotebook();
  const { database, services, pageId } = notebook;
  const controller = new AbortController();
  const media = { downloadMissingFiles: jest.fn().mockResolvedValue([]) };
  const context = { database, media, services, onProgress: jest.fn(), signal: controller.signal };
  const page: ExportedPage = {
    id: pageId,
    title: 'Plan',
    tab: { name: 'Work', colour: '#2563eb' },
    formattedDate: '8 January 2027',
    ...serializeBody([buildParagraph('Text')]),
  };

  /** Returns the name and reason of each omission. */
  async function exportPage(target: ExportTarget, fields: Partial<ExportedPage> = {}) {
    const prepared = await prepareExport(
      context,
      target,
      { ...page, ...fields },
      services.mail.composeMessage,
    );
    await prepared.openSystemDialog();
    return prepared.omissions.map(({ attachment, reason }) => [attachment.name, reason]);
  }

  return {
    ...notebook,
    controller,
    media,
    exportPage,
    attachPhoto: (name: string = PHOTO.name) => notebook.attachPdf({ ...PHOTO, name }),
    getHtml: () => services.printing.renderPdf.mock.lastCall?.[0],
    getMessage: () => services.mail.composeMessage.mock.lastCall?.[0],
  };
}

describe('print', () => {
  test('escapes markup in every field', async () => {
    const { attachPhoto, attachPdf, exportPage, getHtml } = await createExportNotebook();
    await attachPhoto(MARKUP);
    await attachPdf({ name: MARKUP });
    await exportPage('print', {
      title: MARKUP,
      tab: { name: MARKUP, colour: MARKUP },
      ...serializeBody([buildParagraph(MARKUP)]),
    });
    expect(getHtml()).not.toMatch(/<img src=x|"q"/);
  });

  test('uses the plain text of a body from a newer release', async () => {
    const { exportPage, getHtml } = await createExportNotebook();
    await exportPage('print', { ...serializeBody([{ type: 'table' }]), plainText: 'Cell' });
    expect(getHtml()).toContain('<main><p>Cell</p></main>');
  });

  test('reports a photo whose file is missing', async () => {
    const { services, attachPhoto, exportPage } = await createExportNotebook();
    await services.files.deleteFile(getAttachmentPath({ ...PHOTO, id: await attachPhoto() }));
    expect(await exportPage('print')).toEqual([['Site.jpg', 'missing']]);
  });

  test('includes a photo that it downloads', async () => {
    const { services, media, addSourceFile, attachPhoto, exportPage, getHtml } =
      await createExportNotebook();
    const path = getAttachmentPath({ ...PHOTO, id: await attachPhoto() });
    await services.files.deleteFile(path);
    media.downloadMissingFiles.mockImplementation(() =>
      services.files.copyFile(addSourceFile(PHOTO.name).uri, path),
    );
    await exportPage('print');
    expect(getHtml()).toContain('<img alt="Site.jpg"');
  });

  test('reports a photo that cannot be decoded', async () => {
    const { services, attachPhoto, exportPage } = await createExportNotebook();
    await attachPhoto();
    services.imageProcessor.encodeJpeg.mockRejectedValue(new Error('not an image'));
    expect(await exportPage('print')).toEqual([['Site.jpg', 'unreadable']]);
  });

  test('deletes its temporary images', async () => {
    const { services, attachPhoto, exportPage } = await createExportNotebook();
    await attachPhoto();
    const expectedUris = [...services.files.sizesByUri.keys()];
    await exportPage('print');
    expect([...services.files.sizesByUri.keys()]).toEqual(expectedUris);
  });

  test('stops when it is aborted', async () => {
    const { attachPhoto, controller, exportPage } = await createExportNotebook();
    await attachPhoto();
    controller.abort();
    await expect(exportPage('print')).rejects.toThrow('aborted');
  });
});

describe('email', () => {
  test('a page with no title has its Tab and date as the subject', async () => {
    const { exportPage, getMessage } = await createExportNotebook();
    await exportPage('email', { title: ' ' });
    expect(getMessage()?.subject).toBe('Work · 8 January 2027');
  });

  test('the subject is one line', async () => {
    const { exportPage, getMessage } = await createExportNotebook();
    await exportPage('email', { title: 'First\r\nSecond' });
    expect(getMessage()?.subject).toBe('First Second');
  });

  test('skips a file that exceeds the size limit, and attaches the next', async () => {
    const { storage, pageId, addSourceFile, attachPdf, exportPage, getMessage } =
      await createExportNotebook();
    const { uri } = addSourceFile(PHOTO.name, MAX_MAIL_ATTACHMENT_BYTES + 1);
    await storage.attachFile(uri, { ...PHOTO, pageId });
    await attachPdf();
    expect(await exportPage('email')).toEqual([['Site.jpg', 'tooLarge']]);
    expect(getMessage()?.attachments).toMatchObject([{ name: 'Plan.pdf' }]);
  });

  test('with no mail account the body names the attachments', async () => {
    const { services, attachPdf, exportPage, getMessage } = await createExportNotebook();
    await attachPdf();
    services.mail.canCompose.mockResolvedValue(false);
    await exportPage('email');
    expect(getMessage()?.body).toBe(
      'Plan\nWork · 8 January 2027\n\nText\n\nNot attached:\nPlan.pdf',
    );
  });

  test.each([
    ['email', []],
    ['notesService', ['me@notes.example.com']],
  ] as const)('target %s has the recipients %j', async (target, expected) => {
    const { database, exportPage, getMessage } = await createExportNotebook();
    await updateSettings(database, { notesServiceAddress: 'me@notes.example.com' });
    await exportPage(target);
    expect(getMessage()?.recipients).toEqual(expected);
  });
});
