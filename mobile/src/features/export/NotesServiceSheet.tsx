import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import * as z from 'zod/mini';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../theme/tokens';
import { useUpdateSettingsMutation } from '../settings/settingsApi';
import { useSettings } from '../settings/SettingsContext';

/** Stricter than sign-in's rule, because no server checks this address before it reaches a header. */
const addressSchema = z.email();

interface NotesServiceSheetProps {
  /** Runs after the sheet has closed. */
  onSaved?: () => void;
  onClosed: () => void;
}

export function NotesServiceSheet({ onSaved, onClosed }: NotesServiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const inputRef = useRef<TextInput>(null);
  const [updateSettings, update] = useUpdateSettingsMutation();
  // Read once, so that the buttons do not change while the sheet closes.
  const [initialAddress] = useState(useSettings().notesServiceAddress);
  const [input, setInput] = useState(initialAddress ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isConnected = initialAddress !== null;
  const { data: address } = addressSchema.safeParse(input.trim());

  async function saveAddress(notesServiceAddress: string | null): Promise<void> {
    const { error } = await updateSettings({ notesServiceAddress });
    if (!error) sheet.close(onSaved);
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (address) void saveAddress(address);
  }

  const footer = (
    <>
      {update.isError && <Banner message={t('common.writeFailed')} />}
      <Button
        label={t(isConnected ? 'common.save' : 'export.notesService.connect')}
        onPress={submitForm}
      />
      {isConnected && (
        <Button
          variant="secondary"
          label={t('export.notesService.disconnect')}
          onPress={() => void saveAddress(null)}
        />
      )}
    </>
  );
  return (
    <FormSheet
      hasUnsavedChanges={input.trim() !== (initialAddress ?? '')}
      sheet={sheet}
      title={t('export.notesService.title')}
      footer={footer}
      onShow={() => {
        if (!isConnected) inputRef.current?.focus();
      }}
    >
      <View style={styles.content}>
        <Text color="secondary" style={styles.text}>
          {t('export.notesService.message')}
        </Text>
        <TextField
          ref={inputRef}
          label={t('export.notesService.address')}
          placeholder={t('export.notesService.placeholder')}
          error={hasSubmitted && !address ? t('export.notesService.invalid') : undefined}
          value={input}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setInput}
          onSubmitEditing={submitForm}
        />
        <Text variant="caption" color="secondary" style={styles.text}>
          {t('export.notesService.hint')}
        </Text>
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  text: { marginHorizontal: spacing.xs },
});
