import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN } from '../../components/useListContentStyle';
import { spacing } from '../../theme/tokens';

/** Holds what the screen shows in place of results. It scrolls if the keyboard leaves little room. */
export function SearchMessage({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      aria-live="polite"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingVertical: spacing.lg },
});
