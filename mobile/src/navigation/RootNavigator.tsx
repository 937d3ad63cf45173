import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings } from '../features/settings/SettingsContext';
import { useTheme } from '../theme/theme';
import { size } from '../theme/tokens';
import { DrawerMenu } from './DrawerMenu';
import { MainStack } from './MainStack';
import type { DrawerRoutes, StackRoutes } from './routes';
import { useIsDrawerPermanent } from './useIsDrawerPermanent';

const Drawer = createDrawerNavigator<DrawerRoutes>();

/** On other screens, a swipe from the edge goes back. */
const DRAWER_SWIPE_ROUTES: string[] = [
  'TabsHome',
  'Tasks',
  'Settings',
] satisfies (keyof StackRoutes)[];

/** These screens hide the permanent drawer. */
const FULL_SCREEN_ROUTES: string[] = ['Attachment', 'ShareIn'] satisfies (keyof StackRoutes)[];

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const { scheme, colors } = useTheme();
  const { hasSeenWelcome } = useSettings();
  const insets = useSafeAreaInsets();
  const isPermanent = useIsDrawerPermanent() && hasSeenWelcome;
  const drawerWidth = isPermanent ? size.permanentDrawer : size.drawer;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.border,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      <Drawer.Navigator
        drawerContent={(props) => hasSeenWelcome && <DrawerMenu {...props} />}
        screenOptions={({ route }) => {
          const routeName = getFocusedRouteNameFromRoute(route) ?? 'TabsHome';
          return {
            headerShown: false,
            drawerType:
              isPermanent && !FULL_SCREEN_ROUTES.includes(routeName) ? 'permanent' : 'front',
            drawerStyle: { width: drawerWidth + insets.left },
            overlayStyle: { backgroundColor: colors.scrim },
            swipeEnabled: hasSeenWelcome && DRAWER_SWIPE_ROUTES.includes(routeName),
          };
        }}
      >
        <Drawer.Screen name="Main" component={MainStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
