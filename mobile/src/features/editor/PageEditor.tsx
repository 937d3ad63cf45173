import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { ToastAnchor } from '../../components/ToastAnchor';
import { useRuntime } from '../../startup/runtime';
import { TabAccent } from '../../theme/TabAccent';
import { AttachmentStrip } from '../attachments/strip/AttachmentStrip';
import { RecorderDock } from '../audio/bar/RecorderDock';
import type { PageSummary } from '../pages/pageListRepository';
import { ConflictCopyBanner } from '../sync/ConflictCopyBanner';
import { ConflictNotice } from '../sync/ConflictNotice';
import type { Tab } from '../tabs/tabsRepository';
import { useMoveToTrash } from '../trash/useMoveToTrash';
import { EditorBanners } from './EditorBanners';
import { EditorBridge } from './EditorBridge';
import { EditorDocument } from './EditorDocument';
import { EditorHeader } from './EditorHeader';
import type { EditorSession } from './EditorSession';
import { EditorSheets, type EditorSheetName } from './EditorSheets';
import { FormatToolbar } from './FormatToolbar';
import { useHasDocumentStatus } from './useHasDocumentStatus';
import { useIsTyping } from './useIsTyping';

export interface PageEditorProps {
  page: PageSummary;
  tab: Tab;
  session: EditorSession;
  headerLeading: ReactElement;
  onOpenPage: (pageId: string) => void;
  onClose: () => void;
}

/** Edits one page. Key it by page id, so that each page gets its own document and undo history. */
export function PageEditor({
  page,
  tab,
  session,
  headerLeading,
  onOpenPage,
  onClose,
}: PageEditorProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { recorder } = useRuntime();
  const moveToTrash = useMoveToTrash();
  const hasAttachments = page.attachmentCount > 0 || page.recordingDurationSec !== null;
  const [bridge] = useState(() => new EditorBridge(session, hasAttachments));
  const [openSheet, setOpenSheet] = useState<EditorSheetName | null>(null);
  const isReadOnly = useHasDocumentStatus(bridge, 'readOnly');
  const isTyping = useIsTyping(bridge);
  const wasTypingBeforeSheet = useRef(false);

  function showSheet(name: EditorSheetName): void {
    wasTypingBeforeSheet.current = isTyping;
    bridge.sendRequest({ type: 'blur' });
    setOpenSheet(name);
  }

  async function startRecordingFromMenu(): Promise<void> {
    await recorder.startRecording(page.id);
    if (wasTypingBeforeSheet.current && recorder.session.get()) bridge.focusText();
  }

  async function deletePage(): Promise<void> {
    // Undo must bring back the last keystroke too.
    if (!(await session.save())) return;
    onClose();
    await moveToTrash({ entity: 'page', id: page.id }, t('pages.delete.done'));
  }

  return (
    <TabAccent colour={tab.colour}>
      <Screen background="surface">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, marginBottom: insets.bottom }}>
          <EditorHeader
            bridge={bridge}
            leading={headerLeading}
            pageId={page.id}
            tabName={tab.name}
            date={page.date}
            onOpenSheet={showSheet}
          />
          {page.conflictOfPageId !== null && (
            <ConflictNotice
              bridge={bridge}
              originalPageId={page.conflictOfPageId}
              onOpenPage={onOpenPage}
            />
          )}
          <EditorBanners bridge={bridge}>
            <ConflictCopyBanner page={page} isTyping={isTyping} onOpenPage={onOpenPage} />
          </EditorBanners>
          <EditorDocument bridge={bridge} onOpenPage={onOpenPage} />
          <ToastAnchor>
            <RecorderDock pageId={page.id} isStripVisible={!isTyping} />
            <AttachmentStrip pageId={page.id} isCollapsed={isTyping} />
            {!isReadOnly && <FormatToolbar bridge={bridge} />}
          </ToastAnchor>
        </KeyboardAvoidingView>
        {openSheet && (
          <EditorSheets
            key={openSheet}
            bridge={bridge}
            page={page}
            tab={tab}
            openSheet={openSheet}
            onOpenSheet={showSheet}
            onClosed={() => setOpenSheet(null)}
            onRecord={startRecordingFromMenu}
            onDeletePage={deletePage}
          />
        )}
      </Screen>
    </TabAccent>
  );
}
