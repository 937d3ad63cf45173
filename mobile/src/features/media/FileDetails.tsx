import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { spacing } from '../../theme/tokens';
import { FailedUploadsBanner } from './FailedUploadsBanner';
import { useGetFileSummaryQuery } from './mediaApi';

/** The Files section of the Account screen. */
export function FileDetails(): ReactElement | null {
  const { t } = useTranslation();
  const { data: summary } = useGetFileSummaryQuery();
  if (!summary || summary.fileCount === 0) return null;
  return (
    <>
      <SectionLabel>{t('media.summary.section')}</SectionLabel>
      <FailedUploadsBanner pageId={null} style={styles.banner} />
      <RowGroup>
        <ValueRow
          icon={Paperclip}
          label={t('media.summary.stored')}
          value={t('media.summary.storedCount', { ...summary })}
        />
      </RowGroup>
      {summary.storedCount < summary.fileCount && (
        <Text variant="caption" color="secondary" style={styles.note}>
          {t('media.summary.note')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  note: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
