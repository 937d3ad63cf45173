import { createRequiredContext } from '../../../lib/createRequiredContext';
import type { Observable } from '../../../lib/observable';

/** Compared by identity: two screens of the stack can show the same page. */
export interface FocusedEditor {
  pageId: string;
}

/** Tells RecorderFrame which RecorderDock is on screen, so that nothing shows twice. */
export const [FocusedEditorContext, useFocusedEditor] =
  createRequiredContext<Observable<FocusedEditor | null>>('FocusedEditorContext');
