import { useTranslation } from 'react-i18next';
import ActivityGrid from '../../../components/child/ActivityGrid';
import ChildScreen from '../../../components/child/ChildScreen';
import { formatCount } from '../../../domain/grammar';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import FreePlay from './components/FreePlay';
import TodayHeader from './components/TodayHeader';
import { usePlanEntries } from './hooks/usePlanEntries';

function describeDay(entries, t) {
  const remaining = entries.filter(entry => !entry.isStamped);
  if (entries.length === 0) {
    return {
      title: t('today.freePlayTitle'),
      spokenText: t('today.spokenFreePlay'),
    };
  }
  if (remaining.length === 0) {
    return { title: t('today.doneTitle'), spokenText: t('today.spokenDone') };
  }
  return {
    title: t('today.planTitle'),
    spokenText: t('today.spokenPlan', {
      remaining: formatCount(remaining.length, t('today.activityCounter')),
      title: remaining[0].activity.title,
    }),
  };
}

export default function TodayScreen() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const date = useToday();
  const entries = usePlanEntries(date);
  const { title, spokenText } = describeDay(entries, t);

  // Android Back must not take a child out of the app.
  useAndroidBack();

  return (
    <ChildScreen section="today" hasDarkHeader>
      <TodayHeader
        date={date}
        title={title}
        entries={entries}
        onListen={() => speech.speak(spokenText)}
      />
      {entries.length > 0 ? (
        <ActivityGrid key={date} entries={entries} />
      ) : (
        <FreePlay />
      )}
    </ChildScreen>
  );
}
