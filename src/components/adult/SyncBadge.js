import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useTheme } from '../../hooks/useTheme';
import { ROUTES } from '../../navigation/routeNames';
import { ADULT_TARGET_SIZE, RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import { TONES } from './Notice';
import Touchable from './Touchable';

/** The sync state as a pill for a header. It opens the details. */
export default function SyncBadge() {
  const { t } = useTranslation();
  const { colors, outline } = useTheme();
  const navigation = useNavigation();
  const { id, tone, icon, count } = useSyncSummary();
  const { color, fill } = TONES[tone];
  const label = t(`device.sync.badges.${id}`, { count });
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate(ROUTES.syncStatus)}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors[fill] }, outline]}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" size={13} color={color} maxScale={1.1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: ADULT_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
});
