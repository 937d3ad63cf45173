import type { PropsWithChildren, ReactElement } from 'react';
import { HeaderBar } from '../components/HeaderBar';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { BackButton } from './BackButton';

type FallbackScreenProps = PropsWithChildren<{ background?: 'background' | 'surface' }>;

/** The frame of a screen whose subject is loading, failed to load or no longer exists. */
export function FallbackScreen({ children, ...screenProps }: FallbackScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <HeaderBar leading={<BackButton />} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
