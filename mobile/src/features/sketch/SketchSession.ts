import type { Database } from '../../db/database';
import { updateRow } from '../../db/writeRow';
import type { DeviceServices } from '../../device/DeviceServices';
import { createObservable } from '../../lib/observable';
import { createSerialQueue } from '../../lib/serialQueue';
import { createTimer } from '../../lib/timer';
import {
  AttachError,
  classifyCopyError,
  measureAttachableFile,
} from '../attachments/attachFailure';
import { findAttachment } from '../attachments/attachmentsRepository';
import { getAttachmentPath, type AttachmentStorage } from '../attachments/attachmentStorage';
import { encodePhoto } from '../attachments/encodePhoto';
import { ensureLivePage } from '../pages/ensureLivePage';
import { describeSketch } from './describeSketch';
import {
  deleteDraft,
  discardDraft,
  writeDraft,
  type PhotoPaths,
  type SketchTarget,
} from './draftsRepository';
import { addImage } from './items';
import type { LoadedSketch } from './loadSketch';
import { remapImageIds, serializeSketchDoc } from './sketchDoc';
import { SketchModel } from './SketchModel';
import { insertSketchContent, PHOTO_MIME, type PhotoFile } from './sketchRepository';

/** The longest time from an edit to the write of the draft. */
export const DRAFT_DELAY_MS = 1000;
const INSERTED_PHOTO_COVERAGE = 0.8;

interface SessionDependencies {
  database: Database;
  attachmentStorage: AttachmentStorage;
  services: Pick<
    DeviceServices,
    'clock' | 'files' | 'idGenerator' | 'imageProcessor' | 'lifecycle'
  >;
}

interface SavedSketch {
  id: string;
  /** Differs from the target's if that page was purged while the canvas was open. */
  pageId: string;
}

/** Stores an open sketch: its draft, its photos and the saved attachment. */
export class SketchSession {
  readonly model: SketchModel;
  readonly hasDraftFailed = createObservable(false);
  private photoPaths: PhotoPaths;
  private readonly draftTimer = createTimer(() => void this.flushDraft());
  /** True after a save or a discard. A later write would bring the draft back. */
  private isFinished = false;
  /** A discard during a save would release the photos that the save has copied. */
  private readonly runExclusively = createSerialQueue();

  constructor(
    private readonly dependencies: SessionDependencies,
    readonly target: SketchTarget,
    private readonly initialSketch: LoadedSketch,
  ) {
    this.model = new SketchModel(initialSketch.doc);
    this.photoPaths = initialSketch.photoPaths;
  }

  hasUnsavedChanges(): boolean {
    return this.initialSketch.origin === 'draft' || this.model.getDoc() !== this.initialSketch.doc;
  }

  getPhotoUri(attachmentId: string): string {
    const path = this.photoPaths[attachmentId];
    if (path === undefined) throw new Error(`photoPaths has no attachmentId ${attachmentId}`);
    return this.dependencies.services.files.getUri(path);
  }

  /** Keeps the draft current until the returned function is called. */
  startAutosave(): () => void {
    const flushPendingDraft = (): void => {
      if (this.draftTimer.isPending() || this.hasDraftFailed.get()) void this.flushDraft();
    };
    const unsubscribeFromLifecycle =
      this.dependencies.services.lifecycle.subscribe(flushPendingDraft);
    const unsubscribeFromHistory = this.model.history.subscribe(() => {
      if (!this.draftTimer.isPending()) this.draftTimer.start(DRAFT_DELAY_MS);
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromHistory();
      if (this.hasUnsavedChanges()) flushPendingDraft();
      else void this.removeDraft();
    };
  }

  async flushDraft(): Promise<void> {
    try {
      await this.storeDraft();
      this.hasDraftFailed.set(false);
    } catch {
      this.hasDraftFailed.set(true);
    }
  }

  /** Adds a picked photo and returns its item id. Throws if it cannot be read or stored. */
  async insertPhoto(sourceUri: string): Promise<string> {
    const { services } = this.dependencies;
    const jpegUri = await encodePhoto(services, sourceUri);
    try {
      const { width, height } = await services.imageProcessor.getImageSize(jpegUri);
      const { id } = await this.copyPhoto(jpegUri);
      const image = { attachmentId: id, aspectRatio: width / height };
      this.model.applyEdit((doc) => addImage(doc, image, INSERTED_PHOTO_COVERAGE));
      return id;
    } finally {
      services.files.discardTemporaryFile(jpegUri);
    }
  }

  /**
   * Creates the attachment from the rendered `imageUri`, with its own copy of each photo, and moves
   * the version that it replaces to Trash. A failure throws and keeps the draft.
   */
  saveSketch(imageUri: string): Promise<SavedSketch> {
    return this.runExclusively(() => this.copyPhotosAndAttach(imageUri));
  }

  discardChanges(): Promise<void> {
    return this.runExclusively(() => {
      this.isFinished = true;
      return this.removeDraft();
    });
  }

  private async copyPhotosAndAttach(imageUri: string): Promise<SavedSketch> {
    const draftPhotoPaths = this.photoPaths;
    try {
      const copiesByOriginalId = new Map<string, PhotoFile>();
      for (const { attachmentId } of this.model.getDoc().images)
        copiesByOriginalId.set(attachmentId, await this.copyPhoto(this.getPhotoUri(attachmentId)));
      this.isFinished = true;
      return await this.attachSketch(imageUri, copiesByOriginalId);
    } catch (error) {
      this.isFinished = false;
      this.photoPaths = draftPhotoPaths;
      await this.flushDraft();
      throw error;
    }
  }

  private async attachSketch(
    imageUri: string,
    copies: Map<string, PhotoFile>,
  ): Promise<SavedSketch> {
    const { database, attachmentStorage, services } = this.dependencies;
    const now = services.clock.getNow();
    // Another device can delete the page while the canvas is open.
    const pageId = await ensureLivePage(database, this.target.pageId, now).catch(
      (cause: unknown) => {
        throw new AttachError('diskFull', { cause });
      },
    );
    const columns = serializeSketchDoc(this.model.getDoc());
    columns.imagesJson = remapImageIds(columns.imagesJson, (id) => copies.get(id)?.id ?? id);
    const origin = await findAttachment(database, this.target.attachmentId);
    const fields = { ...describeSketch(origin, now), pageId };
    const sketchId = await attachmentStorage.attachFile(
      imageUri,
      fields,
      async (transaction, id) => {
        await insertSketchContent(transaction, { ...fields, id }, columns, [...copies.values()]);
        if (origin?.kind === 'sketch' && origin.deletedAt === null)
          await updateRow(transaction, 'attachment', origin.id, {
            deletedAt: transaction.startedAt,
          });
        await deleteDraft(transaction, this.target);
      },
    );
    return { id: sketchId, pageId };
  }

  private async removeDraft(): Promise<void> {
    this.draftTimer.cancel();
    // After a failure the page still offers the draft, and the user can discard it again.
    await discardDraft(this.dependencies.database, this.target).catch(() => undefined);
  }

  private async storeDraft(): Promise<void> {
    this.draftTimer.cancel();
    if (this.isFinished) return;
    await writeDraft(this.dependencies.database, this.target, {
      ...serializeSketchDoc(this.model.getDoc()),
      photoPaths: this.photoPaths,
    });
  }

  /** Copies a JPEG under a new id, and names it in the draft before any file cleanup can run. */
  private async copyPhoto(sourceUri: string): Promise<PhotoFile> {
    const { files, idGenerator } = this.dependencies.services;
    const sizeBytes = await measureAttachableFile(files, sourceUri);
    const id = idGenerator.generateId();
    const localUri = getAttachmentPath({ id, mime: PHOTO_MIME });
    try {
      await this.dependencies.attachmentStorage.runExclusively(async () => {
        await files.copyFile(sourceUri, localUri);
        this.photoPaths = { ...this.photoPaths, [id]: localUri };
        await this.storeDraft();
      });
    } catch (error) {
      throw await classifyCopyError(files, sizeBytes, error);
    }
    return { id, localUri, sizeBytes };
  }
}
