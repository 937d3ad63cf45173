import { useEffect } from 'react';
import { useServices } from '../../device/ServicesContext';
import { toLocalDate, type LocalDate } from '../calendar/localDate';

/**
 * Moves a list that was left on today to the new today when the app resumes on another day, so
 * that the morning's first page does not get yesterday's date. A null `date` disables it.
 */
export function useAdvanceDateOnResume(
  date: LocalDate | null,
  onLocationChange: (changes: { date: LocalDate }) => void,
): void {
  const { clock, lifecycle } = useServices();

  useEffect(() => {
    let wasLeftOnToday = false;
    return lifecycle.subscribe((state) => {
      if (state === 'inactive') return;
      const today = toLocalDate(clock.getNow());
      if (wasLeftOnToday && date !== today) onLocationChange({ date: today });
      wasLeftOnToday = state === 'background' && date === today;
    });
  }, [clock, lifecycle, date, onLocationChange]);
}
