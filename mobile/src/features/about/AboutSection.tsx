import Bug from 'lucide-react-native/icons/bug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../device/ServicesContext';
import { spacing } from '../../theme/tokens';
import { useAccountState } from '../auth/useAccountState';
import { allowsCrashReports } from '../crashReports/startCrashReports';
import { AboutSheet, type AboutTopic } from './AboutSheet';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { appVersion, crashReporting } = useServices();
  const accountState = useAccountState();
  const [openTopic, setOpenTopic] = useState<AboutTopic | null>(null);
  const isReporting = crashReporting.isConfigured && allowsCrashReports(accountState);
  return (
    <>
      <SectionLabel>{t('about.section')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          label={t('about.topics.privacy')}
          onPress={() => setOpenTopic('privacy')}
        />
        <ListRow
          icon={Bug}
          label={t('about.topics.crashReports')}
          value={t(isReporting ? 'about.on' : 'about.off')}
          onPress={() => setOpenTopic('crashReports')}
        />
      </RowGroup>
      <View style={styles.footer}>
        <Wordmark />
        <Text selectable variant="caption" color="secondary">
          {t('about.version', { name: appVersion.name, build: appVersion.build })}
        </Text>
      </View>
      {openTopic && <AboutSheet topic={openTopic} onClosed={() => setOpenTopic(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxxl },
});
