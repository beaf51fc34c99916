import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { getDurationMinutes } from '../../domain/sessions';
import ListRow from './ListRow';

/** A session's date and length, followed by `excerpt` on a second line. */
export default function SessionRow({ session, excerpt, ...rowProps }) {
  const { t } = useTranslation();
  const start = dayjs(session.startedAt);
  const time = start.format(t('session.timeFormat'));
  const title = start.format(t('common.longDateFormat'));
  const duration = session.endedAt
    ? t('session.duration', { time, count: getDurationMinutes(session) })
    : t('session.unfinished', { time });
  return (
    <ListRow
      label={`${title}, ${duration}`}
      title={title}
      description={excerpt ? `${duration}\n${excerpt}` : duration}
      {...rowProps}
    />
  );
}
