import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../device/ServicesContext';
import { useObservable } from '../../lib/observable';
import { createStylesHook, useTheme } from '../../theme/theme';
import { maxFontScale } from '../../theme/tokens';
import type { EditorBridge } from './EditorBridge';
import { EDITOR_HTML } from './generated/editorHtml';
import { useBlurWhileLocked } from './useBlurWhileLocked';
import { useEditorCaption } from './useEditorCaption';
import { usePulledContent } from './usePulledContent';
import { useSearchMatches } from './useSearchMatches';

interface EditorDocumentProps {
  bridge: EditorBridge;
  onOpenPage: (pageId: string) => void;
}

/** The WebView with the page's caption, title and body, which scroll together. */
export function EditorDocument({ bridge, onOpenPage }: EditorDocumentProps): ReactElement {
  const { t } = useTranslation();
  const { EditorHost } = useServices();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { attachHost, handleMessage, restartDocument } = bridge;
  const restartCount = useObservable(bridge.restartCount);
  const documentStatus = useObservable(bridge.documentStatus);
  const isRunning = documentStatus !== 'starting';

  useEffect(() => {
    const cssVariables = {
      ...colors,
      scheme,
      fontScale: String(fontScale),
      maxTitleScale: String(maxFontScale.display),
      maxHeadingScale: String(maxFontScale.heading),
      maxSubheadingScale: String(maxFontScale.cardTitle),
    };
    if (isRunning) bridge.sendRequest({ type: 'setTheme', cssVariables });
  }, [bridge, isRunning, colors, scheme, fontScale]);

  useBlurWhileLocked(bridge);
  useEditorCaption(bridge, onOpenPage);
  usePulledContent(bridge);
  useSearchMatches(bridge);

  useEffect(() => {
    if (documentStatus === 'loading') bridge.loadPage(t('editor.labels', { returnObjects: true }));
  }, [bridge, documentStatus, t]);

  return (
    <View style={styles.document}>
      <EditorHost
        key={restartCount}
        ref={attachHost}
        html={EDITOR_HTML}
        onEvent={handleMessage}
        onCrash={restartDocument}
      />
      {(documentStatus === 'starting' || documentStatus === 'loading') && (
        <View style={styles.loadingCover}>
          <Skeleton variant="text" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  document: { flex: 1 },
  loadingCover: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
