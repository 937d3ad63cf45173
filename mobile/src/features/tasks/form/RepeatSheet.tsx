import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormSheet } from '../../../components/FormSheet';
import { TextField } from '../../../components/TextField';
import { useSheet } from '../../../components/useSheet';
import { MAX_RECUR_INTERVAL } from '../../../db/limits';
import { spacing } from '../../../theme/tokens';
import { NO_RECURRENCE, type Recurrence } from '../recurrence';
import { parseRecurInterval } from '../taskFields';
import { NextOccurrence } from './NextOccurrence';
import type { TaskFieldsProps } from './useTaskDraft';

const RULES = ['daily', 'weekly', 'monthly', 'yearly'] as const;

export function RepeatSheet({
  fields,
  onChange,
  onClosed,
}: TaskFieldsProps & { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const [recurRule, setRecurRule] = useState(
    fields.recurRule === 'none' ? 'weekly' : fields.recurRule,
  );
  const [intervalInput, setIntervalInput] = useState(String(fields.recurInterval));
  const recurInterval = parseRecurInterval(intervalInput);
  const recurrence = recurInterval === null ? null : { recurRule, recurInterval };
  const title = t('tasks.repeat.title');

  function applyRecurrence(chosenRecurrence: Recurrence | null): void {
    if (chosenRecurrence) sheet.close(() => onChange(chosenRecurrence));
  }

  const buttons = (
    <>
      <Button
        disabled={!recurrence}
        label={t('common.done')}
        onPress={() => applyRecurrence(recurrence)}
      />
      {fields.recurRule !== 'none' && (
        <Button
          variant="secondary"
          label={t('tasks.repeat.stop')}
          onPress={() => applyRecurrence(NO_RECURRENCE)}
        />
      )}
    </>
  );
  return (
    <FormSheet
      hasUnsavedChanges={recurInterval !== fields.recurInterval}
      sheet={sheet}
      title={title}
      footer={buttons}
    >
      <View style={styles.fields}>
        <ChipGroup
          label={title}
          options={RULES.map((value) => ({ value, label: t(`tasks.repeat.rules.${value}`) }))}
          selectedValue={recurRule}
          onSelect={setRecurRule}
        />
        <TextField
          selectTextOnFocus
          inputMode="numeric"
          label={t(`tasks.repeat.intervals.${recurRule}`)}
          value={intervalInput}
          error={
            recurrence
              ? undefined
              : t('tasks.repeat.intervalInvalid', { limit: MAX_RECUR_INTERVAL })
          }
          onChangeText={setIntervalInput}
          onSubmitEditing={() => applyRecurrence(recurrence)}
        />
      </View>
      {recurrence && <NextOccurrence task={{ ...fields, ...recurrence }} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
