import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../../components/adult/Touchable';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { useTheme } from '../../../../hooks/useTheme';
import { ROUTES } from '../../../../navigation/routeNames';
import { RADII } from '../../../../theme';
import CornerCircle from './CornerCircle';

/** `id` is a key of both `ROUTES` and the `teacher.tiles` strings. */
const TILES = [
  { id: 'assign', icon: 'calendar', color: 'primary' },
  { id: 'analysis', icon: 'stats-chart', color: 'teal' },
  { id: 'worksheets', icon: 'print', color: 'indigo' },
  { id: 'guides', icon: 'book', color: 'violet' },
];

export default function ToolTiles() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {TILES.map(({ id, icon, color }) => (
        <Touchable
          key={id}
          label={t(`teacher.tiles.${id}`)}
          onPress={() => navigation.navigate(ROUTES[id])}
          style={[styles.tile, { backgroundColor: colors[color] }]}
        >
          <CornerCircle />
          <Icon name={icon} size={28} color="onPrimary" />
          <Text variant="heading" size={17} color="onPrimary" maxScale={1.6}>
            {t(`teacher.tiles.${id}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: -4 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 10,
    padding: 16,
    borderRadius: RADII.large,
    overflow: 'hidden',
  },
});
