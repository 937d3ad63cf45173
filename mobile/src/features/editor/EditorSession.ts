import type { Database } from '../../db/database';
import { createObservable } from '../../lib/observable';
import { createTimer } from '../../lib/timer';
import { findPageContent, savePageContent, type PageContent } from '../pages/pagesRepository';
import { parseBlocks, serializeBody, type BodyNode } from './body';
import type { BlockSplice } from './protocol';

const AUTOSAVE_IDLE_MS = 1000;
const AUTOSAVE_MAX_DELAY_MS = 2000;

type SaveStatus = 'saved' | 'unsaved' | 'failed';

/** The current text of one open page, and its autosave. It outlives the WebView and the screen. */
export class EditorSession {
  readonly saveStatus = createObservable<SaveStatus>('saved');
  /**
   * Stored text that differs from the session's, while nothing is unsaved. The session adopts it
   * only after the document has, because a keystroke may be in transit.
   */
  readonly pulledContent = createObservable<PageContent | null>(null);
  readonly isErased = createObservable(false);

  private title: string;
  /** Null until the body is edited, so that a body that the editor cannot read is never written. */
  private editedBlocks: BodyNode[] | null = null;
  private editCount = 0;
  private hasUncheckedPull = false;
  private lastSave = Promise.resolve(true);
  private readonly idleTimer = createTimer(() => void this.save());
  private readonly maxDelayTimer = createTimer(() => void this.save());

  constructor(
    private readonly database: Database,
    readonly pageId: string,
    /** What the editor loaded or last saved. Its body is the base of the next body update. */
    private savedContent: PageContent,
  ) {
    this.title = savedContent.title;
  }

  getContent(): PageContent {
    const body = this.editedBlocks ? serializeBody(this.editedBlocks) : this.savedContent;
    return { ...body, title: this.title };
  }

  getBlocks(): BodyNode[] {
    return this.editedBlocks ?? parseBlocks(this.savedContent.bodyJson);
  }

  setTitle(title: string): void {
    this.title = title;
    this.scheduleSave();
  }

  applySplice({ index, deleteCount, blocks }: BlockSplice): void {
    const currentBlocks = this.getBlocks();
    // Not splice(): spreading a long paste into arguments overflows the stack.
    this.editedBlocks = currentBlocks
      .slice(0, index)
      .concat(blocks, currentBlocks.slice(index + deleteCount));
    this.scheduleSave();
  }

  /** Writes unsaved edits now. Resolves to false if the write failed; it never rejects. */
  save(): Promise<boolean> {
    this.idleTimer.cancel();
    this.maxDelayTimer.cancel();
    this.lastSave = this.lastSave.then(() => this.writeChanges());
    return this.lastSave;
  }

  /** Call after a pull has changed pages. Unsaved text keeps its base, and is compared once saved. */
  async handlePull(): Promise<void> {
    this.lastSave = this.lastSave.then(async (isSaved) => {
      await this.compareWithStoredPage();
      return isSaved;
    });
    await this.lastSave;
  }

  /** Adopts `content`, which the document now shows. */
  replaceContent(content: PageContent): void {
    this.savedContent = content;
    this.title = content.title;
    this.editedBlocks = null;
    void this.handlePull();
  }

  private async compareWithStoredPage(): Promise<void> {
    let stored: PageContent | null;
    try {
      stored = await findPageContent(this.database, this.pageId);
    } catch {
      // The editor keeps its text and its base, so the server still detects a conflict.
      return;
    }
    this.hasUncheckedPull = this.saveStatus.get() !== 'saved';
    const { title, bodyJson } = this.savedContent;
    const isChanged = stored?.title !== title || stored.bodyJson !== bodyJson;
    this.pulledContent.set(isChanged && !this.hasUncheckedPull ? stored : null);
    this.isErased.set(stored === null);
  }

  private scheduleSave(): void {
    if (this.pulledContent.get()) this.hasUncheckedPull = true;
    this.pulledContent.set(null);
    this.editCount += 1;
    if (this.saveStatus.get() === 'saved') this.saveStatus.set('unsaved');
    this.idleTimer.start(AUTOSAVE_IDLE_MS);
    if (!this.maxDelayTimer.isPending()) this.maxDelayTimer.start(AUTOSAVE_MAX_DELAY_MS);
  }

  private async writeChanges(): Promise<boolean> {
    if (this.saveStatus.get() === 'saved') return true;
    const editCountAtStart = this.editCount;
    const content = this.getContent();
    const { title, ...body } = content;
    const changes = {
      ...(title !== this.savedContent.title && { title }),
      ...(body.bodyJson !== this.savedContent.bodyJson && body),
    };
    try {
      await savePageContent(this.database, this.pageId, changes, this.savedContent.bodyJson);
    } catch {
      this.saveStatus.set('failed');
      return false;
    }
    this.savedContent = content;
    this.saveStatus.set(this.editCount === editCountAtStart ? 'saved' : 'unsaved');
    if (this.hasUncheckedPull) await this.compareWithStoredPage();
    return true;
  }
}
