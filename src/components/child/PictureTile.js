import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';
import Text from '../Text';

const PADDING = 8;

/** A tile at least this many times wider than high has its label beside the picture. */
export const ROW_ASPECT_RATIO = 1.8;

/** A pastel tile with a large picture and a label. `isTyped` marks an adult's own text. */
export default function PictureTile({
  label,
  pictureId,
  imageRef,
  imageStyle,
  tint,
  width,
  height,
  isTyped,
  ...selectableProps
}) {
  const { colors, isHighContrast } = useTheme();
  const styles = useStyles(createStyles);
  const isRow = width / height >= ROW_ASPECT_RATIO;
  const innerWidth = width - 2 * PADDING;
  const innerHeight = height - 2 * PADDING;
  const pictureSize = isRow
    ? Math.min(innerHeight * 0.8, innerWidth * 0.34)
    : Math.min(innerHeight * 0.6, innerWidth * 0.8);
  const labelBox = isRow
    ? {
        fitWidth: innerWidth - pictureSize - 3 * PADDING,
        fitHeight: innerHeight,
      }
    : { fitWidth: innerWidth, fitHeight: innerHeight - pictureSize - 4 };
  const glowSize = Math.min(width, height) * 0.72;
  return (
    <Selectable
      label={label}
      style={[
        styles.tile,
        isRow && styles.row,
        { width, height, backgroundColor: colors.tints[tint] },
      ]}
      {...selectableProps}
    >
      {!isHighContrast && (
        <View style={[styles.glow, { width: glowSize, height: glowSize }]} />
      )}
      <Picture
        pictureId={pictureId}
        imageRef={imageRef}
        imageStyle={imageStyle}
        size={pictureSize}
      />
      <Text
        variant={isTyped ? 'heading' : 'childLabel'}
        size={Math.min(
          Math.max(Math.min(width, height) * (isRow ? 0.2 : 0.145), 15),
          28,
        )}
        align={isRow ? 'left' : 'center'}
        style={styles.label}
        {...labelBox}
      >
        {label}
      </Text>
    </Selectable>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      borderRadius: RADII.large,
      overflow: 'hidden',
      ...outline,
    },
    row: {
      flexDirection: 'row',
      justifyContent: 'flex-start',
      gap: 12,
      paddingHorizontal: 12,
    },
    glow: {
      position: 'absolute',
      top: 0,
      right: 0,
      borderBottomLeftRadius: RADII.pill,
      backgroundColor: colors.card,
      opacity: 0.35,
    },
    label: { flexShrink: 1 },
  });
