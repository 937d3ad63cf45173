import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useServices } from '../../device/ServicesContext';

/** Returns the time, refreshed at the start of each minute and when the app resumes. */
export function useCurrentMinute(): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => lifecycle.subscribe(() => setNow(clock.getNow())), [clock, lifecycle]);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return now;
}
