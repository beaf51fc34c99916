import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import EmptyState from '../../../components/adult/EmptyState';
import SessionRow from '../../../components/adult/SessionRow';
import SkeletonRows from '../../../components/adult/SkeletonRows';
import Avatar from '../../../components/Avatar';
import { getNotesExcerpt } from '../../../domain/sessions';
import { useHistory } from '../../../hooks/useHistory';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import { selectActiveSession } from '../../../state/sessions';

const PAGE_SIZE = 20;

function EmptyList({ history: { status, isComplete } }) {
  const { t } = useTranslation();
  if (status === 'loading') {
    return <SkeletonRows />;
  }
  const readyState = isComplete ? 'empty' : 'notPulled';
  const state = status === 'failed' ? status : readyState;
  return (
    <EmptyState
      title={t(`session.listStates.${state}.title`)}
      message={t(`session.listStates.${state}.message`)}
    />
  );
}

export default function SessionListScreen({ navigation, route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const history = useHistory({ type: 'sessions', studentId });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const activeSessionId = useSelector(state => selectActiveSession(state)?.id);
  const sessions = history.records.filter(({ id }) => id !== activeSessionId);
  return (
    <AdultScreen
      title={t('teacher.student.sessions')}
      subtitle={student.displayLabel}
      accessory={<Avatar student={student} size={44} />}
    >
      <Card isList>
        {sessions.length === 0 && <EmptyList history={history} />}
        {sessions.slice(0, visibleCount).map(session => (
          <SessionRow
            key={session.id}
            icon={session.notes ? 'document-text' : 'time'}
            session={session}
            excerpt={getNotesExcerpt(session.notes)}
            onPress={() =>
              navigation.navigate(ROUTES.session, {
                studentId,
                sessionId: session.id,
              })
            }
          />
        ))}
      </Card>
      {sessions.length > visibleCount && (
        <Button
          variant="outline"
          label={t('session.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </AdultScreen>
  );
}
