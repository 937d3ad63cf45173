import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SharedContent } from '../device/shareIntents';
import type { LocalDate } from '../features/calendar/localDate';
import type { SketchTarget } from '../features/sketch/draftsRepository';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation needs the implicit index signature of a type alias. */
export type StackRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  TabsHome: undefined;
  Day: { tabId: string; date: LocalDate; openPageId?: string | undefined };
  Search: { tabId: string } | undefined;
  Page: { pageId: string; searchQuery?: string };
  Tasks: undefined;
  CompletedTasks: undefined;
  Task: { taskId: string };
  NewTask: { tabId: string; pageId?: string };
  Attachment: { attachmentId: string; shouldAutoplay?: boolean };
  Sketch: SketchTarget;
  ShareIn: { shareId: string; content: SharedContent };
  Trash: undefined;
  Settings: undefined;
  Account: undefined;
  ExportBackup: undefined;
  RestoreBackup: undefined;
  BackupCloud: undefined;
};

export type DrawerRoutes = { Main: NavigatorScreenParams<StackRoutes> };
/* eslint-enable @typescript-eslint/consistent-type-definitions -- End of the route types. */

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
