import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectMediaStatus } from '../../state/media';
import Badge from './Badge';
import { TONES } from './Notice';

const BADGES = {
  waiting: { ...TONES.warning, icon: 'cloud-upload' },
  missing: { ...TONES.info, icon: 'cloud-download' },
};

/** Shows that a saved file is not on the server yet, or not on this device yet. */
export default function MediaStatusBadge({ mediaRef }) {
  const { t } = useTranslation();

  const status = useSelector(state => selectMediaStatus(state, mediaRef));
  if (status === 'ready') {
    return null;
  }

  return (
    <Badge
      {...BADGES[status]}
      label={t(`media.statuses.${status}`)}
      maxScale={1.4}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
