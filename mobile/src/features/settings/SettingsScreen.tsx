import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionLabel } from '../../components/SectionLabel';
import { TopLevelHeader } from '../../navigation/TopLevelHeader';
import { AboutSection } from '../about/AboutSection';
import { AccountCard } from '../auth/AccountCard';
import { useOpenAccount } from '../auth/useOpenAccount';
import { BackupSection } from '../backup/BackupSection';
import { NotesServiceRow } from '../export/NotesServiceRow';
import { LockSection } from '../lock/settings/LockSection';
import { TrashSettingsRow } from '../trash/TrashSettingsRow';
import { AppearanceRow } from './AppearanceRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const openAccount = useOpenAccount();
  return (
    <Screen>
      <TopLevelHeader title={t('settings.title')} />
      <ScreenScrollView>
        <AccountCard onPress={openAccount} />
        <LockSection />
        <BackupSection>
          <NotesServiceRow />
        </BackupSection>
        <SectionLabel>{t('settings.general')}</SectionLabel>
        <RowGroup>
          <AppearanceRow />
          <TrashSettingsRow />
        </RowGroup>
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
