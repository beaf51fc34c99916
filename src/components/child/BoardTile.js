import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';
import Text from '../Text';

const BORDER_WIDTH = 2;
/** From this ratio of width to height, the label stands beside the picture. */
const ROW_ASPECT_RATIO = 2;
const LARGE_TILE_SIZE = 100;

/**
 * A word on a board. Its cell never grows, so its label stops at the cell's width.
 * `onSelect` receives `tile`, which is `{label, imageRef, tint}`.
 */
function BoardTile({
  tile,
  width,
  height,
  isCurrent = false,
  onSelect,
  ...selectableProps
}) {
  const { colors, textScale } = useTheme();
  const styles = useStyles(createStyles);
  const tint = colors.tints[tile.tint];
  const innerWidth = width - 2 * BORDER_WIDTH;
  const innerHeight = height - 2 * BORDER_WIDTH;
  const isRow = width / height >= ROW_ASPECT_RATIO;
  const labelBox = isRow
    ? { width: Math.round(innerWidth * 0.56), height: innerHeight }
    : {
        width: innerWidth,
        height: Math.round(
          Math.min(
            Math.max(26 * textScale, innerHeight * 0.2),
            innerHeight * 0.34,
          ),
        ),
      };
  const pictureSize = isRow
    ? Math.min(innerHeight, innerWidth - labelBox.width) - 4
    : Math.min(innerHeight - labelBox.height, innerWidth) - 4;
  return (
    <Selectable
      label={tile.label}
      aria-selected={isCurrent}
      onSelect={() => onSelect(tile)}
      style={[
        styles.tile,
        { width, height, borderColor: tint },
        styles.outline,
        isRow && styles.row,
        isCurrent && styles.current,
      ]}
      {...selectableProps}
    >
      <Picture
        imageRef={tile.imageRef}
        size={pictureSize}
        style={styles.picture}
      />
      <View style={[styles.label, labelBox, { backgroundColor: tint }]}>
        <Text
          variant="label"
          size={Math.min(width, height) > LARGE_TILE_SIZE ? 20 : 14}
          align="center"
          numberOfLines={2}
          fitWidth={labelBox.width - 2}
          fitHeight={labelBox.height}
        >
          {tile.label}
        </Text>
      </View>
    </Selectable>
  );
}

export default memo(BoardTile);

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    tile: {
      borderWidth: BORDER_WIDTH,
      borderRadius: RADII.medium,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    outline,
    row: { flexDirection: 'row' },
    current: {
      borderColor: colors.primary,
      outlineWidth: 2,
      outlineStyle: 'solid',
      outlineColor: colors.primary,
    },
    picture: { margin: 'auto' },
    label: { justifyContent: 'center' },
  });
