import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { size } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import type { LocalDate } from '../calendar/localDate';
import { useFindNearestDateWithPagesQuery } from './pagesApi';
import type { PageLocation } from './pagesRepository';

/** Below this window height, as on a phone in landscape, the date strip leaves room for two lines. */
const MIN_ILLUSTRATED_HEIGHT = 480;

interface EmptyDayProps {
  location: PageLocation;
  onAddPage: () => void;
  onSelectDate: (date: LocalDate) => void;
}

export function EmptyDay({ location, onAddPage, onSelectDate }: EmptyDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useCalendar();
  const { height } = useWindowDimensions();
  const { data: nearestDate } = useFindNearestDateWithPagesQuery(location);

  function renderLink(date: LocalDate): ReactElement {
    const isEarlier = date < location.date;
    const label = t(isEarlier ? 'pages.emptyDay.earlierNotes' : 'pages.emptyDay.laterNotes', {
      date: formatDate(date, 'medium'),
    });
    return (
      <Button
        variant="link"
        icon={isEarlier ? ArrowLeft : ArrowRight}
        label={label}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <EmptyState
      title={t('pages.emptyDay.title')}
      message={t('pages.emptyDay.message')}
      isMinimal={height < MIN_ILLUSTRATED_HEIGHT}
    >
      <Button icon={Plus} label={t('pages.emptyDay.action')} onPress={onAddPage} />
      <View style={styles.linkSlot}>{nearestDate ? renderLink(nearestDate) : null}</View>
    </EmptyState>
  );
}

// The reserved height keeps the layout still when the link loads.
const styles = StyleSheet.create({ linkSlot: { minHeight: size.touchTarget, maxWidth: '100%' } });
