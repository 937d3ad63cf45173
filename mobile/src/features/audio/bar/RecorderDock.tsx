import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from '../../../components/useListContentStyle';
import { spacing } from '../../../theme/tokens';
import { useRecordingSession } from '../useRecordingSession';
import { useFocusedEditor } from './focusedEditor';
import { RecorderBar } from './RecorderBar';
import { useRecorderBanners } from './useRecorderBanners';

interface RecorderDockProps {
  pageId: string;
  isStripVisible: boolean;
}

/** The editor's slot for the recorder bar and the recorder's messages. It stays above the keyboard. */
export function RecorderDock({ pageId, isStripVisible }: RecorderDockProps): ReactElement | null {
  const focusedEditor = useFocusedEditor();
  const session = useRecordingSession();
  const banners = useRecorderBanners();
  const hasBar = session?.recording.pageId === pageId;

  useFocusEffect(
    useCallback(() => {
      const editor = { pageId };
      focusedEditor.set(editor);
      return () => {
        if (focusedEditor.get() === editor) focusedEditor.set(null);
      };
    }, [focusedEditor, pageId]),
  );

  if (!hasBar && banners.length === 0) return null;
  return (
    <View style={[styles.dock, !isStripVisible && styles.aboveToolbar]}>
      {banners}
      {hasBar && <RecorderBar session={session} isStripVisible={isStripVisible} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    ...CONTENT_COLUMN,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  aboveToolbar: { paddingBottom: spacing.sm },
});
