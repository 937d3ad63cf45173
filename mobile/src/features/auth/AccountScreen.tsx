import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionLabel } from '../../components/SectionLabel';
import type { ScreenProps } from '../../navigation/routes';
import { TopLevelHeader } from '../../navigation/TopLevelHeader';
import { FileDetails } from '../media/FileDetails';
import { RejectedChanges } from '../sync/RejectedChanges';
import { useGetSyncSummaryQuery } from '../sync/syncApi';
import { SyncDetails } from '../sync/SyncDetails';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutDialog } from './SignOutDialog';
import { useAccountState } from './useAccountState';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccountState();
  const summaryQuery = useGetSyncSummaryQuery();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const summary = summaryQuery.data;
  return (
    <Screen>
      <TopLevelHeader leadingButton="back" title={t('auth.account.title')} />
      <ScreenScrollView>
        {summary ? (
          <>
            <AccountCard />
            <RejectedChanges />
            <SyncDetails summary={summary} />
            <FileDetails />
            <SectionLabel>{t('auth.account.title')}</SectionLabel>
            <RowGroup>
              {account.status === 'expired' && (
                <ListRow
                  icon={Mail}
                  color="accent"
                  label={t('auth.expired.title')}
                  onPress={() => navigation.navigate('SignIn')}
                />
              )}
              <ListRow
                icon={LogOut}
                label={t('auth.signOut.action')}
                trailing={null}
                onPress={() => setIsSigningOut(true)}
              />
              {account.status === 'signedIn' && <DeleteAccountRow email={account.email} />}
            </RowGroup>
          </>
        ) : (
          <QueryFallback query={summaryQuery} />
        )}
      </ScreenScrollView>
      {isSigningOut && summary && (
        <SignOutDialog
          unsyncedCount={summary.unsyncedCount}
          onClosed={() => setIsSigningOut(false)}
        />
      )}
    </Screen>
  );
}
