import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useSheet } from '../../components/useSheet';
import { MAX_ATTACHMENT_NAME_LENGTH } from '../../db/limits';
import { countCodePoints } from '../../lib/codePoints';
import { normalizeLine } from '../../lib/normalizeLine';
import { spacing } from '../../theme/tokens';
import { useRenameAttachmentMutation } from './attachmentsApi';
import type { Attachment } from './attachmentsRepository';
import { splitAttachmentName } from './splitAttachmentName';

interface RenameSheetProps {
  attachment: Attachment;
  onClosed: () => void;
}

/** Edits the name and keeps its extension, which other apps need to open the file. */
export function RenameSheet({ attachment, onClosed }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const inputRef = useRef<TextInput>(null);
  const [renameAttachment, { isError }] = useRenameAttachmentMutation();
  const { stem: savedStem, extension } = splitAttachmentName(attachment);
  const [stemInput, setStemInput] = useState(savedStem);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const stem = normalizeLine(stemInput);
  const limit = MAX_ATTACHMENT_NAME_LENGTH - extension.length;
  const isTooLong = countCodePoints(stem) > limit;

  function getErrorMessage(): string | undefined {
    if (isTooLong) return t('attachments.rename.tooLong', { limit });
    if (stem === '' && hasSubmitted) return t('attachments.rename.required');
    return isError ? t('common.writeFailed') : undefined;
  }

  async function submitName(): Promise<void> {
    setHasSubmitted(true);
    if (stem === '' || isTooLong) return;
    const { error } = await renameAttachment({ id: attachment.id, name: stem + extension });
    if (!error) sheet.close();
  }

  return (
    <FormSheet
      sheet={sheet}
      hasUnsavedChanges={stemInput !== savedStem}
      title={t('attachments.rename.action')}
      footer={<Button label={t('common.save')} onPress={() => void submitName()} />}
      onShow={() => inputRef.current?.focus()}
    >
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          selectTextOnFocus
          label={t('attachments.rename.name')}
          value={stemInput}
          error={getErrorMessage()}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setStemInput}
          onSubmitEditing={() => void submitName()}
        />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ field: { marginTop: spacing.sm } });
