import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import type { LocalDate } from '../calendar/localDate';
import { CalendarSheet } from '../pages/CalendarSheet';
import { TabChip } from '../tabs/TabChip';
import { TabFormSheet } from '../tabs/TabFormSheet';
import type { Tab } from '../tabs/tabsRepository';

interface DestinationFieldsProps {
  tabs: Tab[];
  selectedTab: Tab | null;
  date: LocalDate;
  onTabChange: (tabId: string) => void;
  onDateChange: (date: LocalDate) => void;
}

/** The choice of Tab and date. */
export function DestinationFields({
  tabs,
  selectedTab,
  date,
  onTabChange,
  onDateChange,
}: DestinationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { today, formatDate } = useCalendar();
  const [openSheet, setOpenSheet] = useState<'newTab' | 'calendar' | null>(null);
  const clearSheet = (): void => setOpenSheet(null);
  const longDate = formatDate(date, 'long');
  return (
    <>
      <SectionLabel>{t('tabs.tab')}</SectionLabel>
      <View role="radiogroup" aria-label={t('tabs.tab')} style={styles.tabs}>
        {tabs.map((tab) => (
          <TabChip key={tab.id} tab={tab} isSelected={tab === selectedTab} onSelect={onTabChange} />
        ))}
        <Chip
          label={t('shareIn.newTab')}
          leading={<Icon icon={Plus} size="small" />}
          onPress={() => setOpenSheet('newTab')}
        />
      </View>
      <SectionLabel>{t('shareIn.date')}</SectionLabel>
      <Card>
        <ListRow
          icon={Calendar}
          label={date === today ? t('shareIn.today', { date: longDate }) : longDate}
          onPress={() => setOpenSheet('calendar')}
        />
      </Card>
      {openSheet === 'newTab' && <TabFormSheet onCreated={onTabChange} onClosed={clearSheet} />}
      {openSheet === 'calendar' && (
        <CalendarSheet
          tab={selectedTab}
          selectedDate={date}
          onSelect={onDateChange}
          onClosed={clearSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
