import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import Dialog from '../../../components/adult/Dialog';
import EmptyState from '../../../components/adult/EmptyState';
import GuideModeRow from '../../../components/adult/GuideModeRow';
import ListRow from '../../../components/adult/ListRow';
import SessionRow from '../../../components/adult/SessionRow';
import SkeletonRows from '../../../components/adult/SkeletonRows';
import { useSaveWithToast } from '../../../components/adult/useSaveWithToast';
import Avatar from '../../../components/Avatar';
import Text from '../../../components/Text';
import { useHistory } from '../../../hooks/useHistory';
import { useStudent } from '../../../hooks/useStudent';
import { useStudentActions } from '../../../hooks/useStudentActions';
import { ROUTES } from '../../../navigation/routeNames';
import { endSession, selectActiveSession } from '../../../state/sessions';
import NotesField from './components/NotesField';
import SessionActivities from './components/SessionActivities';
import SessionClock from './components/SessionClock';

function ActiveSession({ navigation, student, session }) {
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const { openToday } = useStudentActions();
  const [isEnding, setEnding] = useState(false);

  function confirmEnd() {
    setEnding(false);
    saveWithToast(endSession(), t('session.ended'));
  }

  return (
    <AdultScreen
      title={t('session.title', { student: student.displayLabel })}
      footer={
        <Button
          icon="happy"
          label={t('session.openToday')}
          onPress={() => openToday(student.id)}
        />
      }
    >
      <SessionClock student={student} startedAt={session.startedAt} />
      <SessionActivities session={session} isActive />
      <NotesField session={session} />
      <Button
        variant="outline"
        icon="stop"
        label={t('session.end')}
        onPress={() => setEnding(true)}
      />
      <Card isList>
        <GuideModeRow />
        <ListRow
          icon="time"
          title={t('session.listLink')}
          onPress={() =>
            navigation.navigate(ROUTES.sessionList, { studentId: student.id })
          }
        />
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('session.returnHint')}
      </Text>
      {isEnding && (
        <Dialog
          title={t('session.endTitle')}
          message={t('session.endMessage')}
          confirmLabel={t('session.endConfirm')}
          onConfirm={confirmEnd}
          onCancel={() => setEnding(false)}
        />
      )}
    </AdultScreen>
  );
}

function PastSession({ student, sessionId }) {
  const { t } = useTranslation();
  const history = useHistory({ type: 'sessions', studentId: student.id });
  const session = history.records.find(({ id }) => id === sessionId);
  return (
    <AdultScreen title={t('session.pastTitle')} subtitle={student.displayLabel}>
      {session && (
        <>
          <Card isList>
            <SessionRow
              session={session}
              leading={<Avatar student={student} />}
            />
          </Card>
          <SessionActivities session={session} />
          <NotesField session={session} />
        </>
      )}
      {!session &&
        (history.status === 'loading' ? (
          <SkeletonRows />
        ) : (
          <EmptyState title={t('session.loadFailed')} />
        ))}
    </AdultScreen>
  );
}

/** The session that is open on this device, or the summary of any other. */
export default function SessionScreen({ navigation, route }) {
  const { studentId, sessionId } = route.params;
  const student = useStudent(studentId);
  const activeSession = useSelector(selectActiveSession);
  return activeSession?.id === sessionId ? (
    <ActiveSession
      navigation={navigation}
      student={student}
      session={activeSession}
    />
  ) : (
    <PastSession student={student} sessionId={sessionId} />
  );
}
