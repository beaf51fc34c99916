import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../components/adult/AdultScreen';
import EmptyState from '../components/adult/EmptyState';
import { useStudent } from '../hooks/useStudent';
import { selectAccount } from '../state/account';

/**
 * Replaces an adult screen once its `studentId` is no longer on this device, so the
 * screen can rely on its student and saves nothing that the server would refuse.
 */
export default function StudentGuard({ studentId, children }) {
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const isSignedIn = useSelector(
    state => selectAccount(state).status === 'signedIn',
  );

  if (!studentId || student) {
    return children;
  }
  return (
    isSignedIn && (
      <AdultScreen title={t('teacher.student.title')}>
        <EmptyState
          title={t('teacher.student.missingTitle')}
          message={t('teacher.student.missingMessage')}
        />
      </AdultScreen>
    )
  );
}
