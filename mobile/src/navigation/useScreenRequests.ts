import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useContentVisibility } from '../components/contentVisibility';
import { useRuntime } from '../startup/runtime';
import type { DrawerRoutes } from './routes';
import type { ScreenRequest } from './screenRequests';

/** Opens the requested screens while `isEnabled` and not behind the lock. Until then the requests wait. */
export function useScreenRequests(isEnabled: boolean): void {
  const { t } = useTranslation();
  const { screenRequests, toasts } = useRuntime();
  const navigation = useNavigation<NavigationProp<DrawerRoutes>>();
  const isReachable = useContentVisibility() === 'visible' && isEnabled;

  useEffect(() => {
    async function openScreen(request: ScreenRequest): Promise<void> {
      try {
        navigation.navigate('Main', await request());
      } catch {
        toasts.show({ message: t('common.writeFailed') });
      }
    }
    return isReachable
      ? screenRequests.setHandler((request) => void openScreen(request))
      : undefined;
  }, [isReachable, navigation, screenRequests, t, toasts]);
}
