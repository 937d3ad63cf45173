import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { useTheme } from '../../theme/theme';

/** Stays under every screen while a closed page has text that could not be saved. */
export function UnsavedPageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { editorSessions } = useRuntime();
  const isVisible = useObservable(editorSessions.hasUnsavedClosedPage);
  if (!isVisible) return null;
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={{ backgroundColor: colors.dangerTint }}
    >
      <Banner
        message={t('editor.closedUnsaved')}
        action={{ label: t('common.retry'), onPress: () => void editorSessions.saveAll() }}
      />
    </SafeAreaView>
  );
}
