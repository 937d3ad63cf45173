import type { PropsWithChildren, ReactElement } from 'react';
import { ContentVisibilityContext } from '../../components/contentVisibility';
import { PrivateContent } from '../../components/PrivateContent';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { LockScreen } from './screen/LockScreen';
import { PrivacyCover } from './screen/PrivacyCover';
import { NewPasswordOffer } from './settings/NewPasswordOffer';

/** Puts `children` behind the lock. They mount at the first unlock and then stay mounted. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { lock } = useRuntime();
  const visibility = useObservable(lock.visibility);
  return (
    <>
      <ContentVisibilityContext value={visibility}>
        <PrivateContent>
          {children}
          <NewPasswordOffer />
        </PrivateContent>
      </ContentVisibilityContext>
      {visibility !== 'visible' && <PrivacyCover isLocked={visibility === 'locked'} />}
      {visibility === 'locked' && <LockScreen />}
    </>
  );
}
