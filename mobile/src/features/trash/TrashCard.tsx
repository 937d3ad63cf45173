import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../startup/runtime';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { describeTrashItem } from './describeTrashItem';
import { usePurgeTrashItemsMutation, useRestoreFromTrashMutation } from './trashApi';
import type { TrashItem } from './trashRepository';

const EXPIRY_WARNING_DAYS = 3;

interface TrashCardProps {
  item: TrashItem;
  daysLeft: number;
}

export function TrashCard({ item, daysLeft }: TrashCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toasts } = useRuntime();
  const [restoreFromTrash] = useRestoreFromTrashMutation();
  const [purgeTrashItems] = usePurgeTrashItemsMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'purge' | null>(null);
  const { icon, name, detail } = describeTrashItem(item, useCalendar());
  const isContainer = item.entity === 'tab' || item.entity === 'page';
  const clearSheet = (): void => setOpenSheet(null);

  async function restoreItem(): Promise<void> {
    const { error } = await restoreFromTrash(item);
    if (error) return;
    toasts.show({
      message: t(item.entity === 'tab' ? 'trash.restore.tabDone' : 'trash.restore.done', {
        tab: item.tabName,
      }),
    });
  }

  const actions = [
    { icon: RotateCcw, label: t('trash.restore.action'), onPress: restoreItem },
    {
      icon: Trash,
      label: t('trash.purge.action'),
      isDestructive: true,
      onPress: () => setOpenSheet('purge'),
    },
  ];
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => setOpenSheet('menu')} style={styles.content}>
        <View style={styles.icon}>
          <Icon icon={icon} color="accent" />
        </View>
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
          <Text variant="caption" color={daysLeft <= EXPIRY_WARNING_DAYS ? 'danger' : 'secondary'}>
            {t('trash.daysLeft', { count: daysLeft })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        isOutlined
        icon={RotateCcw}
        iconSize="medium"
        label={t('trash.restore.label', { name })}
        onPress={() => void restoreItem()}
      />
      {openSheet === 'menu' && <ActionSheet title={name} actions={actions} onClosed={clearSheet} />}
      {openSheet === 'purge' && (
        <ConfirmDialog
          title={t('trash.purge.title')}
          message={t(isContainer ? 'trash.purge.containerMessage' : 'trash.purge.message', {
            name,
          })}
          confirmLabel={t('trash.purge.action')}
          onConfirm={() => purgeTrashItems([item])}
          onClosed={clearSheet}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  icon: { padding: spacing.md, borderRadius: radius.thumbnail, backgroundColor: colors.tint },
  text: { flex: 1, gap: spacing.xxs },
}));
