import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import type { DragProps } from '../../components/SortableRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/theme';
import { maxFontScale, radius, spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { getPagePreview } from '../pages/pagePreview';
import { useFindLatestPageQuery } from '../pages/pagesApi';
import { OpenTaskBadge } from '../tasks/OpenTaskBadge';
import { getTabInitial } from './tabName';
import type { Tab } from './tabsRepository';

interface TabCardProps {
  tab: Tab;
  dragProps: DragProps;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function TabCard({ tab, dragProps, onOpen, onOpenMenu }: TabCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatRecentDate } = useCalendar();
  const { data: latestPage } = useFindLatestPageQuery({ tabId: tab.id, date: today });
  const subtitle = latestPage
    ? `${formatRecentDate(latestPage.date)} · ${getPagePreview(latestPage).title}`
    : t('tabs.noPages');

  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.content} {...dragProps}>
        <View aria-hidden style={styles.marker}>
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {getTabInitial(tab.name)}
          </Text>
        </View>
        <View style={styles.text}>
          <Text variant="barTitle" numberOfLines={2} maxFontSizeMultiplier={maxFontScale.heading}>
            {tab.name}
          </Text>
          <Text
            color="secondary"
            numberOfLines={1}
            style={latestPage === undefined && styles.loading}
          >
            {subtitle}
          </Text>
        </View>
        <OpenTaskBadge tabId={tab.id} />
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        iconSize="medium"
        color="secondary"
        label={t('common.optionsFor', { name: tab.name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  marker: {
    width: 52,
    height: 48,
    marginLeft: -1,
    marginRight: spacing.xs,
    paddingTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
  loading: { opacity: 0 },
}));
