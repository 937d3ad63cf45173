import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getTabColour } from '../../theme/palette';
import { TabAccent } from '../../theme/TabAccent';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { IndexTab } from '../tabs/IndexTab';
import { WelcomeAttachments } from './WelcomeAttachments';

const TABS = [
  { name: 'work', accentName: 'blue' },
  { name: 'journal', accentName: 'green' },
  { name: 'kitchen', accentName: 'amber' },
] as const;

export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDate } = useCalendar();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.tabs}>
        {TABS.map(({ name, accentName }, index) => (
          <TabAccent key={name} colour={getTabColour(accentName)}>
            <IndexTab name={t(`welcome.illustration.${name}`)} isSelected={index === 0} />
          </TabAccent>
        ))}
      </View>
      <Card style={styles.page}>
        <Text variant="title" allowFontScaling={false}>
          {formatDate(today, 'long')}
        </Text>
        <Text allowFontScaling={false}>
          {t('welcome.illustration.note')}{' '}
          <Text style={styles.highlight}>{t('welcome.illustration.highlight')}</Text>.
        </Text>
        <View style={styles.checklistItem}>
          <View style={styles.checkbox}>
            <Icon icon={Check} size="small" color="onAccent" />
          </View>
          <Text allowFontScaling={false}>{t('welcome.illustration.doneItem')}</Text>
        </View>
        <WelcomeAttachments />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  illustration: { marginHorizontal: spacing.sm, transform: [{ rotate: '-2.5deg' }] },
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    overflow: 'hidden',
  },
  page: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderTopWidth: 3,
    borderTopColor: colors.accent,
    boxShadow: floatingShadow,
  },
  highlight: { backgroundColor: colors.highlight },
  checklistItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  checkbox: { padding: spacing.xxs, borderRadius: radius.small, backgroundColor: colors.accent },
}));
