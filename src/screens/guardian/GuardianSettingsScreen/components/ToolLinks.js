import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../../components/adult/Touchable';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { useStyles, useTheme } from '../../../../hooks/useTheme';
import { ROUTES } from '../../../../navigation/routeNames';
import { RADII } from '../../../../theme';

function listTools(isTeacher) {
  const reportLink = isTeacher
    ? { id: 'analysis', routeName: ROUTES.analysis }
    : { id: 'report', routeName: ROUTES.guardianReport };
  return [
    { ...reportLink, icon: 'stats-chart', tint: 'blue' },
    {
      id: 'day',
      routeName: ROUTES.dayEditor,
      icon: 'calendar',
      tint: 'yellow',
    },
    {
      id: 'tiles',
      routeName: ROUTES.tileList,
      icon: 'chatbubbles',
      tint: 'orange',
    },
    { id: 'scenes', routeName: ROUTES.sceneList, icon: 'image', tint: 'green' },
    {
      id: 'boards',
      routeName: ROUTES.boardPrint,
      icon: 'print',
      tint: 'purple',
    },
    {
      id: 'consent',
      routeName: ROUTES.consent,
      icon: 'shield-checkmark',
      tint: 'teal',
    },
  ];
}

export default function ToolLinks({ studentId, isTeacher }) {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const flexBasis = textScale > 1.2 ? '45%' : '30%';
  return (
    <View style={styles.grid}>
      {listTools(isTeacher).map(({ id, routeName, icon, tint }) => (
        <Touchable
          key={id}
          label={t(`guardian.links.${id}`)}
          onPress={() => navigation.navigate(routeName, { studentId })}
          style={[
            styles.tile,
            { flexBasis, backgroundColor: colors.tints[tint] },
          ]}
        >
          <Icon name={icon} size={26} color="adultBar" />
          <Text variant="label" align="center">
            {t(`guardian.links.${id}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ outline }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 4,
      paddingVertical: 12,
      borderRadius: RADII.medium,
      ...outline,
    },
  });
