import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../../components/adult/Touchable';
import Avatar from '../../../../components/Avatar';
import Gradient from '../../../../components/Gradient';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { useSessionStart } from '../../../../hooks/useSessionStart';
import { useStudent } from '../../../../hooks/useStudent';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';
import CornerCircle from './CornerCircle';

/** Starts a session, or continues `session` when one is open. */
export default function SessionBanner({ session, onPress }) {
  const { t } = useTranslation();
  const startTime = useSessionStart(session?.startedAt);
  const styles = useStyles(createStyles);
  const student = useStudent(session?.studentId);
  const title = t(student ? 'teacher.continueSession' : 'teacher.startSession');
  return (
    <Touchable label={title} onPress={onPress}>
      <Gradient style={styles.banner}>
        <CornerCircle />
        <View style={styles.texts}>
          <Text variant="title" color="onPrimary" maxScale={1.5}>
            {title}
          </Text>
          <Text size={14} color="onPrimary">
            {student
              ? t('teacher.continueSessionHint', {
                  student: student.displayLabel,
                  time: startTime,
                })
              : t('teacher.startSessionHint')}
          </Text>
        </View>
        {student ? (
          <Avatar student={student} size={60} />
        ) : (
          <View style={styles.play}>
            <Icon name="play" size={28} color="primary" />
          </View>
        )}
      </Gradient>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: 22,
      borderRadius: RADII.large,
      overflow: 'hidden',
    },
    texts: { flex: 1, gap: 2 },
    play: {
      width: 60,
      height: 60,
      paddingLeft: 4,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
  });
