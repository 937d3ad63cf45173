import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentVisibility } from '../../../components/contentVisibility';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderBar } from '../../../components/HeaderBar';
import { Screen } from '../../../components/Screen';
import { BackButton } from '../../../navigation/BackButton';
import { size, spacing } from '../../../theme/tokens';

/** Keeps the buttons near the content on a tablet. */
const MAX_COLUMN_HEIGHT = 840;

interface BackupLayoutProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
}

/** One step of an export or a restore. */
export function BackupLayout({
  icon,
  title,
  message,
  actions,
  children,
}: BackupLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isVisible = useContentVisibility() === 'visible';

  // The steps replace each other on one route, which a screen reader would not notice.
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(title);
  }, [isVisible, title]);

  return (
    <Screen>
      <HeaderBar leading={<BackButton />} />
      <View style={[styles.column, { paddingBottom: insets.bottom + spacing.md }]}>
        {/* Focusable, so that a hardware keyboard can scroll a step that has only text. */}
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View>
            <EmptyState icon={icon} title={title} message={message} />
          </View>
          <View style={styles.cards}>{children}</View>
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    margin: 'auto',
    width: '100%',
    maxWidth: size.dialogWidth + 2 * spacing.lg,
    maxHeight: MAX_COLUMN_HEIGHT,
  },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  cards: { gap: spacing.md, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
