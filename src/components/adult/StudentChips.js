import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectStudents } from '../../state/account';
import Avatar from '../Avatar';
import ChipRow from './ChipRow';

/**
 * Chooses one of the device's students. With fewer than two there is nothing to show.
 * `allLabel` adds a first chip whose value is null.
 */
export default function StudentChips({ studentId, allLabel, onChange }) {
  const { t } = useTranslation();
  const students = useSelector(selectStudents);
  if (students.length < 2) return null;
  return (
    <ChipRow
      label={t('common.student')}
      options={[
        ...(allLabel ? [{ value: null, label: allLabel }] : []),
        ...students.map(student => ({
          value: student.id,
          label: student.displayLabel,
          leading: <Avatar student={student} size={28} />,
        })),
      ]}
      value={studentId}
      onChange={onChange}
    />
  );
}
