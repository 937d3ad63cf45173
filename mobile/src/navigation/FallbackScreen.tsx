import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { HeaderBar } from '../components/HeaderBar';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { BackButton } from './BackButton';

type FallbackScreenProps = PropsWithChildren<{
  background?: 'background' | 'surface';
  headerLeading?: ReactNode;
}>;

/** The frame of a screen whose subject is loading, failed to load or no longer exists. */
export function FallbackScreen({
  headerLeading = <BackButton />,
  children,
  ...screenProps
}: FallbackScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <HeaderBar leading={headerLeading} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
