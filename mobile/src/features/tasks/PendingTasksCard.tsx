import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useCurrentMinute } from '../calendar/useCurrentMinute';
import { useIsFirstSync } from '../sync/useIsFirstSync';
import { useCountOpenTasksQuery, useCountOverdueTasksQuery } from './tasksApi';

/** The link from Tabs home to Tasks, with the pending and overdue counts. */
export function PendingTasksCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: counts } = useCountOpenTasksQuery();
  const { data: overdueCount = 0 } = useCountOverdueTasksQuery(useCurrentMinute().toISOString());
  const isFirstSync = useIsFirstSync();
  if (!counts || (counts.total === 0 && isFirstSync !== false)) return null;
  return (
    <>
      <SectionLabel>{t('tasks.title')}</SectionLabel>
      <Card>
        <Touchable onPress={() => navigation.navigate('Tasks')} style={styles.row}>
          <Icon icon={ListTodo} size="large" color="accent" />
          <Text variant="label" style={styles.text}>
            {t('tasks.pendingCount', { count: counts.total })}
            {overdueCount > 0 && (
              <Text variant="labelMedium" color="danger">
                {` · ${t('tasks.overdueCount', { count: overdueCount })}`}
              </Text>
            )}
          </Text>
          <Icon icon={ChevronRight} size="small" color="secondary" />
        </Touchable>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
