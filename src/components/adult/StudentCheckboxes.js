import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { includesAll, toggleGroup, toggleValue } from '../../domain/lists';
import { selectStudents } from '../../state/account';
import Avatar from '../Avatar';
import CheckChip from './CheckChip';

/** Selects any number of the device's students. `lockedIds` cannot be deselected. */
export default function StudentCheckboxes({ value, lockedIds = [], onChange }) {
  const { t } = useTranslation();
  const students = useSelector(selectStudents);
  const editableIds = students
    .map(({ id }) => id)
    .filter(id => !lockedIds.includes(id));
  return (
    <View style={styles.chips}>
      {editableIds.length > 1 && (
        <CheckChip
          label={t('assign.allStudents')}
          isChecked={includesAll(value, editableIds)}
          onPress={() => onChange(toggleGroup(value, editableIds))}
        />
      )}
      {students.map(student => (
        <CheckChip
          key={student.id}
          label={student.displayLabel}
          leading={<Avatar student={student} size={28} />}
          isChecked={value.includes(student.id)}
          disabled={lockedIds.includes(student.id)}
          onPress={() => onChange(toggleValue(value, student.id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
