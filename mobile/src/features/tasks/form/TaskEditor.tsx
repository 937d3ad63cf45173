import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { HeaderBar } from '../../../components/HeaderBar';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useListContentStyle } from '../../../components/useListContentStyle';
import type { TaskRow } from '../../../db/entities';
import { useStackNavigation } from '../../../navigation/routes';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { TabAccent } from '../../../theme/TabAccent';
import { radius, size, spacing } from '../../../theme/tokens';
import { useCalendar } from '../../calendar/CalendarContext';
import { useSendMail } from '../../mail/useSendMail';
import type { TaskFields } from '../taskFields';
import { buildTaskMail } from '../taskMail';
import { useToggleTask } from '../useToggleTask';
import { LocationFields } from './LocationFields';
import { PriorityField } from './PriorityField';
import { ScheduleFields } from './ScheduleFields';
import { TaskActions } from './TaskActions';
import { TitleField } from './TitleField';
import { useTaskDraft } from './useTaskDraft';

interface TaskEditorProps {
  initialFields: TaskFields;
  /** Null when saving creates the task. */
  storedTask: TaskRow | null;
  /** Another device deleted the task while the form was open. */
  isDeletedElsewhere?: boolean;
}

export function TaskEditor({
  initialFields,
  storedTask,
  isDeletedElsewhere = false,
}: TaskEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const contentStyle = useListContentStyle();
  const calendar = useCalendar();
  const sendMail = useSendMail();
  const toggleTask = useToggleTask();
  const titleInputRef = useRef<TextInput>(null);
  const draft = useTaskDraft(initialFields, storedTask);
  const { discardDialog, leaveScreen } = useDiscardGuard(draft.isDirty);
  const { fields, title, onChange } = draft;

  /** Focusing an invalid title scrolls its message into view. */
  function validateForm(): boolean {
    const isValid = draft.validateDraft();
    if (!isValid) titleInputRef.current?.focus();
    return isValid;
  }

  async function saveTask(): Promise<void> {
    if (validateForm() && (await draft.saveDraft())) leaveScreen();
  }

  async function saveAndToggleTask(task: TaskRow): Promise<void> {
    if (validateForm() && (await draft.saveDraft()) && (await toggleTask(task))) leaveScreen();
  }

  async function mailTask(): Promise<void> {
    if (validateForm()) await sendMail(buildTaskMail(title, [{ ...fields, title }], calendar));
  }

  return (
    <TabAccent colour={draft.tab?.colour}>
      <Screen>
        <HeaderBar
          leading={
            <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
          }
          trailing={
            <Button
              label={t('common.save')}
              onPress={() => void saveTask()}
              style={styles.saveButton}
            />
          }
        >
          <Text role="heading" variant="barTitle">
            {t(storedTask || isDeletedElsewhere ? 'tasks.task' : 'tasks.form.createTitle')}
          </Text>
        </HeaderBar>
        <KeyboardAwareScrollView
          bottomOffset={spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={contentStyle}
        >
          {isDeletedElsewhere && <Banner message={t('tasks.form.deletedElsewhere')} />}
          <TitleField
            ref={titleInputRef}
            value={fields.title}
            error={draft.titleError}
            storedTask={storedTask}
            onChangeText={(text) => onChange({ title: text })}
            onToggle={(task) => void saveAndToggleTask(task)}
          />
          <LocationFields fields={fields} onChange={onChange} />
          <ScheduleFields fields={fields} onChange={onChange} />
          <PriorityField fields={fields} onChange={onChange} />
          <View style={styles.footer}>
            <TextField
              multiline
              scrollEnabled={false}
              label={t('tasks.form.notes')}
              placeholder={t('tasks.form.notesPlaceholder')}
              value={fields.notes}
              error={draft.notesError}
              onChangeText={(notes) => onChange({ notes })}
              style={styles.notes}
            />
            {storedTask && (
              <TaskActions
                task={storedTask}
                onShare={() => void mailTask()}
                onDeleted={leaveScreen}
              />
            )}
          </View>
        </KeyboardAwareScrollView>
        {discardDialog}
      </Screen>
    </TabAccent>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: size.touchTarget, marginRight: spacing.sm, borderRadius: radius.round },
  footer: { gap: spacing.lg, marginTop: spacing.xl },
  notes: { paddingVertical: spacing.lg, textAlignVertical: 'top' },
});
