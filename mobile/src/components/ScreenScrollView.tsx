import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useListContentStyle } from './useListContentStyle';

export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const contentStyle = useListContentStyle();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      {children}
    </ScrollView>
  );
}
