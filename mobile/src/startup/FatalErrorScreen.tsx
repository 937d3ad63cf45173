import { useEffect, type ReactElement } from 'react';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useServices } from '../device/ServicesContext';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app. It needs neither the database nor navigation. */
export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  const { systemUi } = useServices();
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
