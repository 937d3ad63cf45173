import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AttachmentScreen } from '../features/attachments/viewer/AttachmentScreen';
import { AccountScreen } from '../features/auth/AccountScreen';
import { CodeScreen } from '../features/auth/CodeScreen';
import { EmailScreen } from '../features/auth/EmailScreen';
import { useSignInPrompt } from '../features/auth/useSignInPrompt';
import { BackupCloudScreen } from '../features/backup/cloud/BackupCloudScreen';
import { ExportBackupScreen } from '../features/backup/export/ExportBackupScreen';
import { RestoreBackupScreen } from '../features/backup/restore/RestoreBackupScreen';
import { DayScreen } from '../features/panes/DayScreen';
import { PageScreen } from '../features/panes/PageScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { useSettings } from '../features/settings/SettingsContext';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShareInScreen } from '../features/shareIn/ShareInScreen';
import { getDraftId } from '../features/sketch/draftsRepository';
import { SketchScreen } from '../features/sketch/SketchScreen';
import { TabsHomeScreen } from '../features/tabs/TabsHomeScreen';
import { CompletedTasksScreen } from '../features/tasks/CompletedTasksScreen';
import { NewTaskScreen } from '../features/tasks/form/NewTaskScreen';
import { TaskScreen } from '../features/tasks/form/TaskScreen';
import { TasksScreen } from '../features/tasks/TasksScreen';
import { TrashScreen } from '../features/trash/TrashScreen';
import { WelcomeScreen } from '../features/welcome/WelcomeScreen';
import type { StackRoutes } from './routes';
import { useScreenRequests } from './useScreenRequests';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  const { hasSeenWelcome } = useSettings();
  useScreenRequests(hasSeenWelcome);
  useSignInPrompt();
  return (
    // A full-screen back gesture would take the Day view's swipe to the previous day.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {hasSeenWelcome ? (
        <>
          <Stack.Screen name="TabsHome" component={TabsHomeScreen} />
          <Stack.Screen name="Day" component={DayScreen} />
          <Stack.Screen name="Page" component={PageScreen} getId={({ params }) => params.pageId} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Tasks" component={TasksScreen} />
          <Stack.Screen name="CompletedTasks" component={CompletedTasksScreen} />
          <Stack.Screen name="Task" component={TaskScreen} getId={({ params }) => params.taskId} />
          <Stack.Screen name="NewTask" component={NewTaskScreen} />
          <Stack.Screen
            name="Attachment"
            component={AttachmentScreen}
            getId={({ params }) => params.attachmentId}
          />
          <Stack.Screen
            name="ShareIn"
            component={ShareInScreen}
            getId={({ params }) => params.shareId}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="Sketch"
            component={SketchScreen}
            getId={({ params }) => getDraftId(params)}
            // A stroke that starts at the edge must not go back.
            options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          />
          <Stack.Screen name="Trash" component={TrashScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
          <Stack.Screen name="BackupCloud" component={BackupCloudScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* The key removes these screens when a sign-in or a restore ends Welcome. */}
      <Stack.Group navigationKey={hasSeenWelcome ? 'notebook' : 'welcome'}>
        <Stack.Screen name="SignIn" component={EmailScreen} />
        <Stack.Screen name="SignInCode" component={CodeScreen} />
        <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
