import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const getLocalDate = () => dayjs().format('YYYY-MM-DD');

/** The device's local date as YYYY-MM-DD, updated at midnight and on foreground. */
export function useToday() {
  const [today, setToday] = useState(getLocalDate);

  useEffect(() => {
    let midnightTimer;
    function refreshDate() {
      setToday(getLocalDate());
      scheduleRefresh();
    }
    function scheduleRefresh() {
      clearTimeout(midnightTimer);
      const untilMidnightMs = dayjs().endOf('day').diff(dayjs()) + 1;
      midnightTimer = setTimeout(refreshDate, untilMidnightMs);
    }
    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, []);

  return today;
}
