import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Card from '../../../components/adult/Card';
import ListRow from '../../../components/adult/ListRow';
import NoStudentsCard from '../../../components/adult/NoStudentsCard';
import SessionEndNotice from '../../../components/adult/SessionEndNotice';
import Touchable from '../../../components/adult/Touchable';
import Avatar from '../../../components/Avatar';
import Text from '../../../components/Text';
import { useStudentActions } from '../../../hooks/useStudentActions';
import { useStyles } from '../../../hooks/useTheme';
import { selectActiveStudentId, selectStudents } from '../../../state/account';
import { ADULT_CONTENT_WIDTH, RADII } from '../../../theme';

const CELL_PADDING = 6;

function StudentTile({ student, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={student.displayLabel}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tile, isActive && styles.activeTile]}
    >
      <Avatar student={student} size={84} />
      <Text variant="heading" align="center" maxScale={1.5}>
        {student.displayLabel}
      </Text>
      {isActive && (
        <Text variant="label" color="primary">
          {t('teacher.picker.current')}
        </Text>
      )}
    </Touchable>
  );
}

/** `purpose` is switch, which opens the student's Today, or session, which starts a session. */
export default function StudentPickerScreen({ route }) {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const students = useSelector(selectStudents);
  const activeStudentId = useSelector(selectActiveStudentId);
  const { openToday, openSession } = useStudentActions();
  const isWide = useWindowDimensions().width >= ADULT_CONTENT_WIDTH;
  const pickStudent = purpose === 'session' ? openSession : openToday;
  return (
    <AdultScreen title={t(`teacher.picker.${purpose}Title`)}>
      <Text size={14} color="textSecondary">
        {t(`teacher.picker.${purpose}Hint`)}
      </Text>
      <SessionEndNotice />
      {students.length > 0 ? (
        <View style={styles.grid}>
          {students.map(student => (
            <View
              key={student.id}
              style={[styles.cell, isWide && styles.narrowCell]}
            >
              <StudentTile
                student={student}
                isActive={student.id === activeStudentId}
                onPress={() => pickStudent(student.id)}
              />
            </View>
          ))}
        </View>
      ) : (
        <NoStudentsCard />
      )}
      {purpose === 'switch' && (
        <Card isList>
          <ListRow
            leading={<Avatar student={null} />}
            title={t('teacher.picker.freePlay')}
            description={t('teacher.picker.freePlayHint')}
            onPress={() => openToday(null)}
          />
        </Card>
      )}
    </AdultScreen>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    // Rounding can make two cells of 50 % wrap on Android.
    cell: { width: '49.9%', padding: CELL_PADDING },
    narrowCell: { width: '33.3%' },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      minHeight: 164,
      padding: 10,
      borderRadius: RADII.large,
      ...surface,
    },
    activeTile: { borderWidth: 3, borderColor: colors.primary },
  });
