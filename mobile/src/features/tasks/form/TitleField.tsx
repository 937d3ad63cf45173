import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { TaskRow } from '../../../db/entities';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { maxFontScale, size, spacing, typography } from '../../../theme/tokens';
import { useCalendar } from '../../calendar/CalendarContext';
import { toLocalDate } from '../../calendar/localDate';
import { TaskCheckbox } from '../TaskCheckbox';

interface TitleFieldProps {
  ref: Ref<TextInput>;
  value: string;
  error: string | undefined;
  /** A new task has no checkbox, and its title takes the focus. */
  storedTask: TaskRow | null;
  onChangeText: (text: string) => void;
  onToggle: (task: TaskRow) => void;
}

export function TitleField({
  ref,
  value,
  error,
  storedTask,
  onChangeText,
  onToggle,
}: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useCalendar();
  const styles = useStyles();
  const completedAt = storedTask?.completedAt ?? null;
  return (
    <View style={styles.row}>
      {storedTask && (
        <TaskCheckbox
          title={storedTask.title}
          isChecked={completedAt !== null}
          onPress={() => onToggle(storedTask)}
        />
      )}
      <View style={styles.field}>
        <TextInput
          ref={ref}
          multiline
          scrollEnabled={false}
          maxFontSizeMultiplier={maxFontScale.title}
          autoFocus={!storedTask}
          aria-label={t('tasks.form.title')}
          placeholder={t('tasks.form.titlePlaceholder')}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {error !== undefined && (
          <Text role="alert" aria-live="polite" variant="caption" color="danger">
            {error}
          </Text>
        )}
        {completedAt !== null && (
          <Text variant="caption" color="secondary">
            {t('tasks.completed.on', {
              date: formatDate(toLocalDate(new Date(completedAt)), 'long'),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginVertical: spacing.md },
  field: { flex: 1, paddingHorizontal: spacing.xs },
  input: {
    ...typography.title,
    minHeight: size.touchTarget,
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
