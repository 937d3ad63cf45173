import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createApiClient } from '../../api/apiClient';
import { getApiErrorCode } from '../../api/ApiError';
import type { VerifyResponse } from '../../api/generated/schema';
import { useServices } from '../../device/ServicesContext';
import { useRuntime } from '../../startup/runtime';
import type { LocalNotesChoice } from './account';
import { describeFailure } from './describeFailure';
import {
  findLocalNotesQuestion,
  resolveLocalNotesAction,
  type LocalNotesQuestion,
} from './localNotes';
import { CODE_LENGTH, inferCodeRefusal, type CodeRefusal } from './signInCode';

type VerificationState =
  | { status: 'editing' | 'busy' }
  | { status: 'refused'; refusal: CodeRefusal }
  | { status: 'failed'; message: string; retry: () => void }
  | {
      status: 'awaitingChoice';
      question: LocalNotesQuestion;
      submitChoice: (choice: LocalNotesChoice) => void;
    };

interface CodeVerification {
  state: VerificationState;
  code: string;
  codeSentAt: Date;
  /** Submits the code once it is complete. */
  changeCode: (code: string) => void;
  resendCode: () => void;
}

/** The steps from a sent code to a signed-in account. A failed step can be retried on its own. */
export function useCodeVerification(email: string, onSignedIn: () => void): CodeVerification {
  const { t } = useTranslation();
  const { clock, server } = useServices();
  const { account, database, toasts } = useRuntime();
  const [state, setState] = useState<VerificationState>({ status: 'editing' });
  const [code, setCode] = useState('');
  const [codeSentAt, setCodeSentAt] = useState(clock.getNow);
  const failedAttemptCountRef = useRef(0);
  const api = createApiClient({ serverUrl: server.url });

  function runStep(step: () => Promise<void>): void {
    setState({ status: 'busy' });
    step().catch((error: unknown) =>
      setState({ status: 'failed', message: describeFailure(error), retry: () => runStep(step) }),
    );
  }

  async function verifyCode(completeCode: string): Promise<void> {
    try {
      const session = await api.verifySignInCode({ email, code: completeCode });
      runStep(() => checkLocalNotes(session));
    } catch (error) {
      if (getApiErrorCode(error) !== 'code_invalid') throw error;
      failedAttemptCountRef.current += 1;
      const codeAgeMs = clock.getNow().getTime() - codeSentAt.getTime();
      setCode('');
      setState({
        status: 'refused',
        refusal: inferCodeRefusal(failedAttemptCountRef.current, codeAgeMs),
      });
    }
  }

  async function checkLocalNotes(session: VerifyResponse): Promise<void> {
    const sessionApi = createApiClient({ serverUrl: server.url, token: session.token });
    const question = await findLocalNotesQuestion(database, sessionApi, session.user.id);
    const submitChoice = (choice: LocalNotesChoice): void =>
      runStep(async () => {
        const action = await resolveLocalNotesAction(database, sessionApi, session.user.id, choice);
        await account.signIn(session, action);
        onSignedIn();
      });
    if (question) setState({ status: 'awaitingChoice', question, submitChoice });
    else submitChoice('upload');
  }

  async function sendNewCode(): Promise<void> {
    await api.requestSignInCode({ email });
    failedAttemptCountRef.current = 0;
    setCode('');
    setCodeSentAt(clock.getNow());
    setState({ status: 'editing' });
    toasts.show({ message: t('auth.code.resent') });
  }

  return {
    state,
    code,
    codeSentAt,
    changeCode(nextCode) {
      if (state.status === 'busy') return;
      setCode(nextCode);
      if (nextCode.length === CODE_LENGTH) runStep(() => verifyCode(nextCode));
      else setState({ status: 'editing' });
    },
    resendCode: () => runStep(sendNewCode),
  };
}
