import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { size, spacing } from '../../theme/tokens';
import { useIsCompactWindow } from '../../theme/useIsCompactWindow';
import { useCalendar } from '../calendar/CalendarContext';
import type { LocalDate } from '../calendar/localDate';
import type { Tab } from '../tabs/tabsRepository';
import { CalendarSheet } from './CalendarSheet';

interface MonthButtonProps {
  /** Null means all Tabs. */
  tab: Tab | null;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The header's month name, which opens the calendar picker. */
export function MonthButton(props: MonthButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { formatDate } = useCalendar();
  const isCompact = useIsCompactWindow();
  const month = formatDate(props.selectedDate, 'monthYear');
  return (
    <>
      <Touchable
        aria-label={t('calendar.chooseDateFrom', { month })}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.button}
      >
        <Text variant="barTitle" numberOfLines={1} style={styles.label}>
          {isCompact ? formatDate(props.selectedDate, 'monthYearShort') : month}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isCalendarOpen && <CalendarSheet {...props} onClosed={() => setIsCalendarOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
