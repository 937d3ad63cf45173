import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { TextField } from '../../../components/TextField';
import { useKeyboardClearance } from '../../../components/useKeyboardClearance';
import { CONTENT_COLUMN } from '../../../components/useListContentStyle';
import { size, spacing } from '../../../theme/tokens';

interface PdfPasswordFormProps {
  /** The previous password was wrong. */
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}

export function PdfPasswordForm({ wasRejected, onSubmit }: PdfPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const keyboardClearance = useKeyboardClearance();
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={keyboardClearance}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={Lock}
        title={t('attachments.pdf.locked.title')}
        message={t('attachments.pdf.locked.message')}
      >
        <View style={styles.form}>
          <TextField
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            enterKeyHint="go"
            label={t('attachments.pdf.locked.password')}
            value={password}
            error={wasRejected && password === '' ? t('attachments.pdf.locked.wrong') : undefined}
            onChangeText={setPassword}
            onSubmitEditing={() => onSubmit(password)}
          />
          <Button
            label={t('attachments.pdf.locked.action')}
            disabled={password === ''}
            onPress={() => onSubmit(password)}
          />
        </View>
      </EmptyState>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
  form: { width: '100%', maxWidth: size.dialogWidth, gap: spacing.md },
});
