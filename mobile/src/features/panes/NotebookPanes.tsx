import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { createStylesHook } from '../../theme/theme';
import { size } from '../../theme/tokens';
import { useIsWideWindow } from '../../theme/useIsWideWindow';
import { EditorPane } from './EditorPane';
import { Pane } from './Pane';

interface NotebookPanesProps {
  list: ReactNode;
  openPageId: string | undefined;
  onOpenPage: (pageId: string) => void;
  onClosePage: () => void;
}

/**
 * The list and the editor: side by side in a wide window, otherwise one of them.
 * The editor keeps its position in the tree, so rotation keeps its text and caret.
 */
export function NotebookPanes({
  list,
  openPageId,
  onOpenPage,
  onClosePage,
}: NotebookPanesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideWindow();
  const [isExpanded, setIsExpanded] = useState(false);
  // Otherwise, after a deletion, opening the next page would hide the list again.
  if (isExpanded && !openPageId) setIsExpanded(false);
  const isListVisible = !openPageId || (isWide && !isExpanded);

  const editorButton = isWide ? (
    <IconButton
      icon={isExpanded ? Minimize2 : Maximize2}
      iconSize="medium"
      label={t(isExpanded ? 'editor.showList' : 'editor.hideList')}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  ) : (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onClosePage} />
  );
  return (
    <View style={styles.panes}>
      <Pane
        innerEdge={isWide ? 'right' : null}
        style={[isWide ? styles.sideList : styles.fullWidth, !isListVisible && styles.hidden]}
      >
        {list}
      </Pane>
      {openPageId !== undefined && (
        <Pane innerEdge={isListVisible ? 'left' : null} style={styles.fullWidth}>
          <EditorPane
            pageId={openPageId}
            headerLeading={editorButton}
            onOpenPage={onOpenPage}
            onClose={onClosePage}
          />
        </Pane>
      )}
      {openPageId === undefined && isWide && (
        <Screen background="surface">
          <EmptyState
            icon={PenLine}
            title={t('editor.noPage.title')}
            message={t('editor.noPage.message')}
          />
        </Screen>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sideList: {
    width: '46%',
    maxWidth: size.listPane,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  fullWidth: { flex: 1 },
  hidden: { display: 'none' },
}));
