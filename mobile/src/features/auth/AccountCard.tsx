import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getTabColour } from '../../theme/palette';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useAccountState } from './useAccountState';

/** The account's address and sync status. With `onPress`, it is a button. */
export function AccountCard({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const account = useAccountState();
  const { name, icon, color, label } = useSyncStatus();
  const isSynced = name === 'synced';
  const content = (
    <>
      <TabAccent colour={isSynced ? getTabColour('green') : undefined}>
        <IconBadge icon={icon} color={isSynced ? 'accent' : color} />
      </TabAccent>
      <View style={styles.text}>
        <Text variant="label">
          {account.status === 'offlineOnly' ? t('auth.account.offlineOnly') : account.email}
        </Text>
        <Text variant="caption" color={color === 'danger' ? color : 'secondary'}>
          {label}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <Card style={[styles.card, styles.content]}>{content}</Card>;
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        {content}
        <Icon icon={ChevronRight} size="small" color="secondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
