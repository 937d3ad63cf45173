import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { useTheme } from '../../theme/theme';

/** Stays under every screen while a closed page has text that could not be saved. */
export function UnsavedPageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { editorSessions } = useRuntime();
  const isVisible = useObservable(editorSessions.hasUnsavedClosedPage);
  if (!isVisible) return null;
  return (
    // The negative margin covers the bottom inset that every screen already leaves empty.
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={{ marginTop: -insets.bottom, backgroundColor: colors.dangerTint }}
    >
      <Banner
        message={t('editor.closedUnsaved')}
        action={{ label: t('common.retry'), onPress: () => void editorSessions.saveAll() }}
      />
    </SafeAreaView>
  );
}
