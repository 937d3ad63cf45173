import type { EditorSession } from '../../../mobile/src/features/editor/EditorSession';
import { saveText } from '../support/edits';
import type { TestDevice } from '../support/TestDevice';
import type { History } from './History';

/**
 * Plays the editor document against a real EditorSession. It holds typed text until `save`, so
 * that the seed, and not the autosave timer, decides when a save happens.
 */
export class SimulatedEditor {
  private session: EditorSession | null = null;
  private unsavedText = '';

  constructor(
    private readonly device: TestDevice,
    private readonly history: History,
  ) {}

  isOpen() {
    return this.session !== null;
  }

  async open(pageId: string) {
    await this.close();
    this.session = await this.device.editorSessions.acquire(pageId);
  }

  type(word: string) {
    if (this.session) this.unsavedText += word;
  }

  async save() {
    if (!this.session || this.unsavedText === '') return;
    const plainText = this.session.getContent().plainText + this.unsavedText;
    this.unsavedText = '';
    await saveText(this.session, plainText);
    this.history.savedBodies.push({ id: this.session.pageId, plainText });
  }

  async close() {
    await this.save();
    if (this.session) await this.device.editorSessions.release(this.session);
    this.session = null;
  }

  /** Ends the editor without a save, as the death of the process does. */
  discard() {
    this.session = null;
    this.unsavedText = '';
  }

  /** Does what the document and the screen do after a pull. */
  async handlePull() {
    if (!this.session) return;
    // With nothing to save, this only waits for the session's own reaction to the pull.
    await this.session.save();
    const pulledContent = this.session.pulledContent.get();
    if (pulledContent && this.unsavedText === '') this.session.replaceContent(pulledContent);
    if (this.session.isErased.get()) await this.close();
  }
}
