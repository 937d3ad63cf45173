import type { EditorHostHandle } from '../../device/editorHost';
import { createEmitter } from '../../lib/emitter';
import { createObservable } from '../../lib/observable';
import { UnreadableBodyError } from './body';
import type { EditorCommand } from './commands';
import type { EditorSession } from './EditorSession';
import { parseEditorEvent } from './parseEditorEvent';
import {
  isEditEvent,
  type BlockSplice,
  type CommandState,
  type DocumentContent,
  type EditorLabels,
  type EditorNotice,
  type EditorRequest,
  type EditorSelection,
} from './protocol';

/** `starting` lasts until the document's script runs, `loading` until it shows the page. */
export type DocumentStatus = 'starting' | 'loading' | 'editable' | 'readOnly';

/**
 * Connects an editor document to its session. Components subscribe to the single values that
 * they show, so a keystroke does not render the screen.
 */
export class EditorBridge {
  readonly documentStatus = createObservable<DocumentStatus>('starting');
  readonly commandState = createObservable<CommandState>({
    activeCommands: [],
    canUndo: false,
    canRedo: false,
  });
  readonly isFocused = createObservable(false);
  readonly notice = createObservable<EditorNotice | null>(null);
  /** Emits the id of an adjacent page that the user asked for. */
  readonly pageRequests = createEmitter<string>();
  /** The host's React key. */
  readonly restartCount = createObservable(0);

  private host: EditorHostHandle | null = null;
  private selection: EditorSelection | null = null;
  private receivedEditCount = 0;

  constructor(
    readonly session: EditorSession,
    /** A page with attachments opens without the keyboard, which would hide them. */
    private readonly hasAttachments = false,
  ) {}

  readonly attachHost = (host: EditorHostHandle | null): void => {
    this.host = host;
  };

  readonly restartDocument = (): void => {
    this.documentStatus.set('starting');
    this.restartCount.set(this.restartCount.get() + 1);
    void this.session.save();
  };

  readonly handleMessage = (message: unknown): void => {
    const event = parseEditorEvent(message);
    if (!event) return;
    if (isEditEvent(event)) this.receivedEditCount += 1;
    switch (event.type) {
      case 'ready':
        this.receivedEditCount = 0;
        this.documentStatus.set('loading');
        break;
      case 'loaded':
        this.documentStatus.set(event.isReadOnly ? 'readOnly' : 'editable');
        if (this.isFocused.get() || this.isPageEmpty()) this.host?.focus();
        break;
      case 'contentReplaced':
        this.session.replaceContent(event.content);
        if (event.needsRestart) this.restartDocument();
        break;
      case 'titleChanged':
        this.session.setTitle(event.title);
        break;
      case 'bodyChanged':
        this.applySplice(event.splice);
        break;
      case 'selectionChanged':
        this.selection = event.selection;
        break;
      case 'commandStateChanged':
        this.commandState.set(event.commandState);
        break;
      case 'focusChanged':
        this.isFocused.set(event.isFocused);
        break;
      case 'pageRequested':
        this.pageRequests.emit(event.pageId);
        break;
      case 'notice':
        this.notice.set(event.notice);
    }
  };

  sendRequest(request: EditorRequest): void {
    this.host?.sendRequest(request);
  }

  loadPage(labels: EditorLabels): void {
    this.sendRequest({
      type: 'load',
      ...this.session.getContent(),
      selection: this.selection,
      labels,
    });
  }

  offerContent(content: DocumentContent): void {
    this.sendRequest({ type: 'replaceContent', content, editCount: this.receivedEditCount });
  }

  focusText(): void {
    // Only the host can open the soft keyboard on Android.
    if (!this.isFocused.get()) this.host?.focus();
  }

  runCommand(command: EditorCommand): void {
    this.focusText();
    this.sendRequest({ type: 'runCommand', command });
  }

  private applySplice(splice: BlockSplice): void {
    try {
      this.session.applySplice(splice);
    } catch (error) {
      if (!(error instanceof UnreadableBodyError)) throw error;
      this.documentStatus.set('readOnly');
    }
  }

  private isPageEmpty(): boolean {
    const { title, plainText } = this.session.getContent();
    return title === '' && plainText === '' && !this.hasAttachments;
  }
}
