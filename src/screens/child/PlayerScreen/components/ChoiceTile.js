import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PopIn from '../../../../components/child/PopIn';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import VisualView from '../../../../components/VisualView';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';
import CardBack from './CardBack';
import PointingHand from './PointingHand';

const PADDING = 8;
const RING_WIDTH = 6;
const MAX_MARKER_SIZE = 84;
const MIN_MARKER_SIZE = 44;

/** One choice. `status` is 'plain', 'faceDown', 'pointed', 'dimmed' or 'correct'. */
export default function ChoiceTile({
  choice,
  status,
  imageStyle,
  width,
  height,
  disabled,
  onSelect,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const faceSize = { width: width - 2 * PADDING, height: height - 2 * PADDING };
  const markerSize = Math.min(
    Math.max(Math.min(width, height) * 0.45, MIN_MARKER_SIZE),
    MAX_MARKER_SIZE,
  );
  const isMarked = status === 'pointed' || status === 'correct';
  return (
    <Selectable
      testID="choice"
      label={status === 'faceDown' ? t('player.faceDownChoice') : choice.label}
      disabled={disabled}
      onSelect={onSelect}
      style={[{ width, height }, isMarked && styles.markedTile]}
    >
      <View style={[styles.face, status === 'dimmed' && styles.dimmedFace]}>
        {status === 'faceDown' ? (
          <CardBack {...faceSize} iconName="leaf" />
        ) : (
          <VisualView
            visual={choice.visual}
            imageStyle={imageStyle}
            {...faceSize}
          />
        )}
      </View>
      {isMarked && (
        <View
          style={[styles.ring, status === 'correct' && styles.correctRing]}
        />
      )}
      {status === 'pointed' && <PointingHand size={markerSize} />}
      {status === 'correct' && (
        <PopIn style={styles.star}>
          <Picture
            pictureId="star"
            imageStyle="realistic"
            size={markerSize * 0.8}
          />
        </PopIn>
      )}
    </Selectable>
  );
}

const createStyles = ({ colors, outline, isHighContrast }) =>
  StyleSheet.create({
    markedTile: { zIndex: 1 },
    face: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.large,
      backgroundColor: colors.card,
      ...(isHighContrast
        ? outline
        : { boxShadow: `0 4px 0 ${colors.tileEdge}` }),
    },
    dimmedFace: { opacity: 0.3 },
    ring: {
      position: 'absolute',
      inset: -RING_WIDTH + 2,
      borderWidth: RING_WIDTH,
      borderRadius: RADII.large + RING_WIDTH - 2,
      borderColor: colors.accent,
    },
    correctRing: { borderColor: colors.success },
    star: { position: 'absolute', top: -14, right: -10 },
  });
