import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { DEFAULT_TASK_FIELDS } from '../taskFields';
import { TaskEditor } from './TaskEditor';

export function NewTaskScreen({ route }: ScreenProps<'NewTask'>): ReactElement {
  return (
    <TaskEditor initialFields={{ ...DEFAULT_TASK_FIELDS, ...route.params }} storedTask={null} />
  );
}
