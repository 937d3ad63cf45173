import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { createApiClient } from '../../api/apiClient';
import { getApiErrorCode } from '../../api/ApiError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { TextField } from '../../components/TextField';
import { useServices } from '../../device/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { describeFailure } from './describeFailure';
import { SignInLayout } from './SignInLayout';
import { useAccountState } from './useAccountState';

/** Deliberately loose: the server decides which addresses it can deliver to. */
const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

export function EmailScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { server } = useServices();
  const account = useAccountState();
  const isExpired = account.status === 'expired';
  const [input, setInput] = useState(isExpired ? account.email : '');
  const [isInvalid, setIsInvalid] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);

  async function sendCode(): Promise<void> {
    const email = input.trim();
    const isValid = emailSchema.safeParse(email).success;
    setIsInvalid(!isValid);
    setFailureMessage(null);
    if (!isValid || isSending) return;
    setIsSending(true);
    try {
      await createApiClient({ serverUrl: server.url }).requestSignInCode({ email });
      if (navigation.isFocused()) navigation.navigate('SignInCode', { email });
    } catch (error) {
      if (getApiErrorCode(error) === 'bad_request') setIsInvalid(true);
      else setFailureMessage(describeFailure(error));
    }
    setIsSending(false);
  }

  return (
    <SignInLayout
      icon={Mail}
      title={t(isExpired ? 'auth.expired.title' : 'auth.email.title')}
      message={t(isExpired ? 'auth.expired.message' : 'auth.email.message')}
    >
      <TextField
        autoFocus={!isExpired}
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        error={isInvalid ? t('auth.errors.invalidEmail') : undefined}
        value={input}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={(text) => {
          setInput(text);
          setIsInvalid(false);
        }}
        onSubmitEditing={() => void sendCode()}
      />
      {failureMessage && <Banner message={failureMessage} />}
      <Button label={t('auth.email.submit')} disabled={isSending} onPress={() => void sendCode()} />
      {isExpired && (
        <Button
          variant="secondary"
          label={t('auth.expired.continueOffline')}
          onPress={() => navigation.goBack()}
        />
      )}
      {isSending && <Spinner label={t('common.loading')} />}
    </SignInLayout>
  );
}
