import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN } from '../../../components/useListContentStyle';

/** Centres an EmptyState between the viewer's bars. Touches above and below it reach the gallery. */
export function StateScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={CONTENT_COLUMN}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, marginVertical: 'auto' } });
