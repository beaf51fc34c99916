import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../hooks/useTheme';
import { selectMediaStatus } from '../../state/media';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import { TONES } from './Notice';

const BADGES = {
  waiting: { ...TONES.warning, icon: 'cloud-upload' },
  missing: { ...TONES.info, icon: 'cloud-download' },
};

/** Shows that a saved file is not on the server yet, or not on this device yet. */
export default function MediaStatusBadge({ mediaRef }) {
  const { t } = useTranslation();
  const { colors, outline } = useTheme();
  const status = useSelector(state => selectMediaStatus(state, mediaRef));
  if (status === 'ready') {
    return null;
  }
  const { icon, color, fill } = BADGES[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, outline]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" size={13} color={color} maxScale={1.4}>
        {t(`media.statuses.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
