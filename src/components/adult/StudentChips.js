import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectStudents } from '../../state/account';
import Avatar from '../Avatar';
import ChipRow from './ChipRow';

/** Chooses one of the device's students. With fewer than two there is nothing to show. */
export default function StudentChips({ studentId, onChange }) {
  const { t } = useTranslation();
  const students = useSelector(selectStudents);
  if (students.length < 2) return null;
  return (
    <ChipRow
      label={t('common.student')}
      options={students.map(student => ({
        value: student.id,
        label: student.displayLabel,
        leading: <Avatar student={student} size={28} />,
      }))}
      value={studentId}
      onChange={onChange}
    />
  );
}
