import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useStudent } from '../../hooks/useStudent';
import { selectActiveSession } from '../../state/sessions';
import Notice from './Notice';

/** Warns that a switch ends the open session, unless that session is `nextStudentId`'s. */
export default function SessionEndNotice({ nextStudentId }) {
  const { t } = useTranslation();
  const student = useStudent(useSelector(selectActiveSession)?.studentId);
  return student && student.id !== nextStudentId ? (
    <Notice
      tone="warning"
      message={t('teacher.picker.endsSession', {
        student: student.displayLabel,
      })}
    />
  ) : null;
}
