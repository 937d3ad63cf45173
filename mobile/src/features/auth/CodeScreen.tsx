import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Spinner } from '../../components/Spinner';
import type { ScreenProps } from '../../navigation/routes';
import { useSettings } from '../settings/SettingsContext';
import { CodeField } from './CodeField';
import { LocalNotesDialog } from './LocalNotesDialog';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';
import { useCodeVerification } from './useCodeVerification';

const SIGN_IN_SCREEN_COUNT = 2;

export function CodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { hasSeenWelcome } = useSettings();
  const { state, code, codeSentAt, changeCode, resendCode } = useCodeVerification(email, () => {
    // After Welcome, the navigator itself replaces these screens with the notebook.
    if (hasSeenWelcome && navigation.isFocused()) navigation.pop(SIGN_IN_SCREEN_COUNT);
  });
  const refusal = state.status === 'refused' ? state.refusal : null;

  return (
    <SignInLayout
      icon={MailOpen}
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
    >
      <CodeField code={code} isInvalid={refusal !== null} onChange={changeCode} />
      {refusal && <Banner message={t(`auth.errors.${refusal}`)} />}
      {state.status === 'failed' && (
        <Banner
          message={state.message}
          action={{ label: t('common.retry'), onPress: state.retry }}
        />
      )}
      {state.status === 'busy' ? (
        <Spinner label={t('auth.code.checking')} />
      ) : (
        <ResendButton
          codeSentAt={codeSentAt}
          skipsCountdown={refusal !== null && refusal !== 'wrongCode'}
          onPress={resendCode}
        />
      )}
      {state.status === 'awaitingChoice' && (
        <LocalNotesDialog
          email={email}
          question={state.question}
          onChoose={state.submitChoice}
          onCancel={() => navigation.goBack()}
        />
      )}
    </SignInLayout>
  );
}
