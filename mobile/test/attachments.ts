import type { SourceFile } from '../src/device/files';
import { listAttachments } from '../src/features/attachments/attachmentsRepository';
import {
  ATTACHMENTS_DIRECTORY,
  createAttachmentStorage,
  type AttachmentFields,
} from '../src/features/attachments/attachmentStorage';
import { createFileImporter } from '../src/features/attachments/fileImporter';
import { createNotebook } from './notebook';

/** Opens a notebook with one page, and the objects that attach files to it. */
export async function createAttachmentNotebook() {
  const notebook = await createNotebook();
  const { database, services } = notebook;
  const pageId = await notebook.addPage();
  const storage = createAttachmentStorage(database, services);

  function addSourceFile(name: string, sizeBytes = 1000): SourceFile {
    const uri = `file:///cache/${services.idGenerator.generateId()}`;
    services.files.sizesByUri.set(uri, sizeBytes);
    return { uri, name, mime: null };
  }

  return {
    ...notebook,
    pageId,
    storage,
    fileImporter: createFileImporter(storage, services),
    addSourceFile,
    attachPdf: (fields: Partial<AttachmentFields> = {}) =>
      storage.attachFile(addSourceFile('Plan.pdf').uri, {
        pageId,
        kind: 'file',
        name: 'Plan.pdf',
        mime: 'application/pdf',
        ...fields,
      }),
    listRows: () => listAttachments(database, pageId),
    listStoredPaths: () => services.files.listFiles(ATTACHMENTS_DIRECTORY),
  };
}
