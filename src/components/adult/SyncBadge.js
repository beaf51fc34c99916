import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { ROUTES } from '../../navigation/routeNames';
import { ADULT_TARGET_SIZE } from '../../theme';
import Badge from './Badge';
import { TONES } from './Notice';
import Touchable from './Touchable';

/** The sync state as a pill for a header. It opens the details. */
export default function SyncBadge() {
  const { t } = useTranslation();

  const navigation = useNavigation();
  const { id, tone, icon, count } = useSyncSummary();

  const label = t(`device.sync.badges.${id}`, { count });
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate(ROUTES.syncStatus)}
      style={styles.target}
    >
      <Badge {...TONES[tone]} icon={icon} label={label} maxScale={1.1} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: ADULT_TARGET_SIZE, justifyContent: 'center' },
});
