import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createObservable, useObservable } from '../../../lib/observable';
import { createStylesHook } from '../../../theme/theme';
import { size } from '../../../theme/tokens';
import { useRecordingSession } from '../useRecordingSession';
import { CompactRecorderBar } from './CompactRecorderBar';
import { FocusedEditorContext, type FocusedEditor } from './focusedEditor';
import { MicrophoneAccessDialog } from './MicrophoneAccessDialog';
import { useRecorderBanners } from './useRecorderBanners';

/** Shows, under every screen, the parts of the recorder that no editor is showing. */
export function RecorderFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [focusedEditor] = useState(() => createObservable<FocusedEditor | null>(null));
  const editorPageId = useObservable(focusedEditor)?.pageId;
  const session = useRecordingSession();
  const banners = useRecorderBanners();
  const hasBar = session !== null && session.recording.pageId !== editorPageId;
  const hasBanners = banners.length > 0 && editorPageId === undefined;

  return (
    <FocusedEditorContext value={focusedEditor}>
      <View style={styles.screens}>{children}</View>
      {(hasBar || hasBanners) && (
        // The negative margin covers the bottom inset that every screen already leaves empty.
        <SafeAreaView
          edges={['bottom', 'left', 'right']}
          style={[styles.footer, { marginTop: -insets.bottom }]}
        >
          <View style={styles.column}>
            {hasBanners && banners}
            {hasBar && <CompactRecorderBar session={session} />}
          </View>
        </SafeAreaView>
      )}
      <MicrophoneAccessDialog />
    </FocusedEditorContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screens: { flex: 1 },
  footer: { backgroundColor: colors.dangerTint },
  column: { width: '100%', maxWidth: size.textWidth, alignSelf: 'center' },
}));
