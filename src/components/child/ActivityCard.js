import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getArea } from '../../content/areas';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';
import Stamp from '../Stamp';
import Text from '../Text';
import VisualView from '../VisualView';
import { ROW_ASPECT_RATIO } from './PictureTile';

const PADDING = 7;

function getCardLayout(width, height, textScale) {
  const innerWidth = width - 2 * PADDING;
  const innerHeight = height - 2 * PADDING;
  if (width / height >= ROW_ASPECT_RATIO) {
    const coverWidth = Math.min(innerHeight, innerWidth * 0.42);
    return {
      isRow: true,
      cover: { width: coverWidth, height: innerHeight },
      title: { fitWidth: innerWidth - coverWidth - 20, fitHeight: innerHeight },
    };
  }
  const titleHeight = Math.min(48 * textScale, innerHeight * 0.36);
  return {
    isRow: false,
    cover: { width: innerWidth, height: innerHeight - titleHeight },
    title: { fitWidth: innerWidth - 4, fitHeight: titleHeight },
  };
}

/** An activity's cover and title, with its homework flag, stamp or "next" ring. */
export default function ActivityCard({
  activity,
  width,
  height,
  isHomework,
  isStamped,
  isNext,
  onSelect,
}) {
  const { t } = useTranslation();
  const { colors, textScale, imageStyle } = useTheme();
  const styles = useStyles(createStyles);
  const { isRow, cover, title } = getCardLayout(width, height, textScale);
  const label = [
    activity.title,
    isHomework && t('common.homework'),
    isStamped && t('common.stamped'),
  ]
    .filter(Boolean)
    .join(', ');
  const tint = colors.tints[getArea(activity.area).tint];
  return (
    <Selectable
      label={label}
      onSelect={onSelect}
      style={[styles.card, isRow && styles.row, { width, height }]}
    >
      <View style={[styles.frame, isNext && styles.nextFrame]} />
      <View style={[styles.cover, cover, { backgroundColor: tint }]}>
        <VisualView
          visual={activity.cover}
          width={cover.width * 0.8}
          height={cover.height * 0.74}
          imageStyle={imageStyle === 'photo' ? 'realistic' : imageStyle}
        />
        {isHomework && (
          <View style={styles.flag}>
            <Picture pictureId="house" imageStyle="realistic" size={20} />
            <Text variant="label" maxScale={1.3} color="accentText">
              {t('common.homework')}
            </Text>
          </View>
        )}
        {isNext && (
          <Gradient style={styles.playBadge}>
            <Icon name="play" color="onPrimary" />
          </Gradient>
        )}
        {isStamped && (
          <Stamp
            size={Math.min(cover.width, cover.height) * 0.64}
            style={styles.stamp}
          />
        )}
      </View>
      <View style={styles.title}>
        <Text
          variant={activity.isCustom ? 'heading' : 'childLabel'}
          size={Math.min(Math.max(width * 0.11, 18), 24)}
          align={isRow ? 'left' : 'center'}
          {...title}
        >
          {activity.title}
        </Text>
      </View>
    </Selectable>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    card: { padding: PADDING },
    row: { flexDirection: 'row', gap: 12 },
    frame: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADII.large,
      ...surface,
    },
    nextFrame: {
      inset: -3,
      borderRadius: RADII.large + 3,
      borderWidth: 4,
      borderColor: colors.accent,
    },
    cover: { alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
    flag: {
      position: 'absolute',
      top: 6,
      left: 6,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingHorizontal: 8,
      paddingVertical: 4,
      borderRadius: RADII.pill,
      ...surface,
    },
    playBadge: {
      position: 'absolute',
      right: 6,
      bottom: 6,
      width: 44,
      height: 44,
      paddingLeft: 3,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 22,
    },
    stamp: { position: 'absolute', right: -4, bottom: -2 },
    title: { flex: 1, justifyContent: 'center' },
  });
