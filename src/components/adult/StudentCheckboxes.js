import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { includesAll, toggleGroup, toggleValue } from '../../domain/lists';
import { selectStudents } from '../../state/account';
import Avatar from '../Avatar';
import CheckChip from './CheckChip';

/** Selects any number of the device's students. */
export default function StudentCheckboxes({ value, onChange }) {
  const { t } = useTranslation();
  const students = useSelector(selectStudents);
  const allIds = students.map(({ id }) => id);
  return (
    <View style={styles.chips}>
      {allIds.length > 1 && (
        <CheckChip
          label={t('assign.allStudents')}
          isChecked={includesAll(value, allIds)}
          onPress={() => onChange(toggleGroup(value, allIds))}
        />
      )}
      {students.map(student => (
        <CheckChip
          key={student.id}
          label={student.displayLabel}
          leading={<Avatar student={student} size={28} />}
          isChecked={value.includes(student.id)}

          onPress={() => onChange(toggleValue(value, student.id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
