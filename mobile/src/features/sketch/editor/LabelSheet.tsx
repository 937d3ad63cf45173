import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useSheet } from '../../../components/useSheet';
import { MAX_SKETCH_LABEL_LENGTH } from '../../../db/limits';
import { countCodePoints } from '../../../lib/codePoints';
import { normalizeLine } from '../../../lib/normalizeLine';
import { spacing } from '../../../theme/tokens';

interface LabelSheetProps {
  /** Empty for a new label. */
  initialText: string;
  /** Called if the text changed. It can be empty. */
  onSubmit: (text: string) => void;
  onClosed: () => void;
}

/** Every way of closing the sheet applies the text, which Undo can take back. */
export function LabelSheet({ initialText, onSubmit, onClosed }: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState(initialText);
  const text = normalizeLine(input);
  const isTooLong = countCodePoints(text) > MAX_SKETCH_LABEL_LENGTH;

  function submitText(): void {
    if (!isTooLong) sheet.close(text === initialText ? undefined : () => onSubmit(text));
  }

  return (
    <Sheet
      sheet={{ ...sheet, close: submitText }}
      title={t(initialText === '' ? 'sketch.label.add' : 'sketch.label.edit')}
      footer={<Button label={t('common.done')} disabled={isTooLong} onPress={submitText} />}
      onShow={() => inputRef.current?.focus()}
    >
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          label={t('sketch.label.text')}
          value={input}
          error={
            isTooLong ? t('sketch.label.tooLong', { limit: MAX_SKETCH_LABEL_LENGTH }) : undefined
          }
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setInput}
          onSubmitEditing={submitText}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { marginTop: spacing.sm } });
