import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { NewerSchemaError } from '../db/migrate';
import { ServicesContext, useServices } from '../device/ServicesContext';
import { FatalErrorScreen } from './FatalErrorScreen';
import { RuntimeContext, type Runtime } from './runtime';
import { startRuntime } from './startRuntime';

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; cause: 'newerSchema' | 'openFailed' };

/** Opens the database, and renders `children` once it is ready. */
export function RuntimeProvider({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startup = startRuntime(services).then(
      (runtime) => {
        setState({ status: 'ready', runtime });
        return runtime;
      },
      (error: unknown) => {
        const cause = error instanceof NewerSchemaError ? 'newerSchema' : 'openFailed';
        setState({ status: 'failed', cause });
        return null;
      },
    );
    return () => void startup.then((runtime) => runtime?.stop());
  }, [services, attemptCount]);

  switch (state.status) {
    case 'starting':
      return null;
    case 'failed':
      return (
        <FatalErrorScreen
          title={t(`startup.${state.cause}.title`)}
          message={t(`startup.${state.cause}.message`)}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      );
    case 'ready':
      return (
        <RuntimeContext value={state.runtime}>
          <ServicesContext value={state.runtime.services}>
            <Provider store={state.runtime.store}>{children}</Provider>
          </ServicesContext>
        </RuntimeContext>
      );
  }
}
