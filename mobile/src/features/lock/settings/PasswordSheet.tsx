import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/FormSheet';
import { Text } from '../../../components/Text';
import { useSheet } from '../../../components/useSheet';
import { useRuntime } from '../../../startup/runtime';
import { spacing } from '../../../theme/tokens';
import { BackoffBanner } from '../BackoffBanner';
import { MIN_PASSWORD_LENGTH } from '../password';
import { PasswordField } from '../PasswordField';
import { useBackoffSeconds } from '../useBackoffSeconds';
import { usePasswordForm, type FieldName, type PasswordAction } from './usePasswordForm';

interface PasswordSheetProps {
  action: PasswordAction;
  onClosed: () => void;
}

export function PasswordSheet({ action, onClosed }: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const sheet = useSheet(onClosed);
  const { fields, values, fieldError, status, setValue, submitForm } = usePasswordForm(action);
  const backoffSeconds = useBackoffSeconds();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const canSubmit = backoffSeconds === 0 && status !== 'saving';
  const lastIndex = fields.length - 1;

  async function submitAndClose(): Promise<void> {
    if (canSubmit && (await submitForm())) {
      sheet.close(() => toasts.show({ message: t(`lock.${action}.done`) }));
    }
  }

  function submitField(index: number): void {
    if (index === lastIndex) void submitAndClose();
    else inputsRef.current[index + 1]?.focus();
  }

  function describeError(field: FieldName): string | undefined {
    if (fieldError?.field !== field) return undefined;
    return t(`lock.errors.${fieldError.code}`, { minLength: MIN_PASSWORD_LENGTH });
  }

  const footer = (
    <>
      {backoffSeconds > 0 && <BackoffBanner seconds={backoffSeconds} />}
      {status === 'failed' && <Banner message={t('common.writeFailed')} />}
      <Button
        variant={action === 'remove' ? 'danger' : 'primary'}
        label={t(`lock.${action}.action`)}
        disabled={!canSubmit}
        onPress={() => void submitAndClose()}
      />
    </>
  );
  return (
    <FormSheet
      hasUnsavedChanges={values.newPassword !== ''}
      sheet={sheet}
      title={t(`lock.${action}.title`)}
      footer={footer}
      onShow={() => inputsRef.current[0]?.focus()}
    >
      <View style={styles.form}>
        <Text color="secondary" style={styles.message}>
          {t(`lock.${action}.message`, { minLength: MIN_PASSWORD_LENGTH })}
        </Text>
        {fields.map((field, index) => (
          <PasswordField
            key={field}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            label={t(`lock.fields.${field}`)}
            enterKeyHint={index === lastIndex ? 'done' : 'next'}
            value={values[field]}
            error={describeError(field)}
            onChangeText={(value) => setValue(field, value)}
            onSubmitEditing={() => submitField(index)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  message: { marginHorizontal: spacing.xs },
});
