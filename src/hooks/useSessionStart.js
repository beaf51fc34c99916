import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useToday } from './useToday';

/** Formats an open session's `startedAt`, with its date if it was left open on an earlier day. */
export function useSessionStart(startedAt) {
  const { t } = useTranslation();
  const today = useToday();
  const start = dayjs(startedAt);
  return start.format(
    t(
      start.isSame(today, 'day')
        ? 'session.timeFormat'
        : 'session.dateTimeFormat',
    ),
  );
}
