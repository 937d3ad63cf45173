import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import type { ResultGroup } from './groupResults';

export function ResultGroupHeader({ group }: { group: ResultGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useCalendar();
  return (
    <>
      {group.batchDate !== null && (
        <Text role="heading" variant="heading" style={styles.batchDate}>
          {t('search.olderResults', { date: formatDate(group.batchDate, 'dayMonth') })}
        </Text>
      )}
      <View style={styles.tab}>
        <Dot />
        <Text role="heading" variant="section" color="secondary" style={styles.tabName}>
          {group.tab.name}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  batchDate: { marginTop: spacing.xxxl, marginHorizontal: spacing.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  tabName: { flex: 1 },
});
