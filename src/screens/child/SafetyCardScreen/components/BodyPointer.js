import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoardGrid from '../../../../components/child/BoardGrid';
import Picture from '../../../../components/Picture';
import { BODY_PARTS, BODY_PICTURE_ID } from '../../../../content/routines';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const COLUMN_COUNT = 4;

/** Body part ids in reading order. The empty cells leave room for the body picture. */
const ROWS = [
  ['head', null, null, 'eye'],
  ['ear', null, null, 'tooth'],
  ['neck', null, null, 'chest'],
  ['belly', null, null, 'arm'],
  ['hand', 'leg', 'foot', null],
];

const TILES = ROWS.flat().map(id => {
  const part = BODY_PARTS.find(bodyPart => bodyPart.id === id);
  return (
    part && { ...part, imageRef: `picture:${part.pictureId}`, tint: 'red' }
  );
});

/** A body to point at, with a tile for each part, since parts of the face are too small to select. */
export default function BodyPointer({ currentPart, onSelect, width, height }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bodyHeight = (height * (ROWS.length - 1)) / ROWS.length;
  // The figure takes the middle 70 % of its square picture.
  const size = Math.min(bodyHeight - 8, width / 2 / 0.7);
  const markerSize = size * 0.17;
  return (
    <View style={{ width, height }}>
      <View
        accessible
        role="img"
        aria-label={t('talk.safety.body')}
        style={[
          styles.body,
          { left: (width - size) / 2, top: (bodyHeight - size) / 2 },
        ]}
      >
        <Picture pictureId={BODY_PICTURE_ID} size={size} />
        {currentPart && (
          <View
            style={[
              styles.marker,
              {
                width: markerSize,
                height: markerSize,
                left: currentPart.x * size - markerSize / 2,
                top: currentPart.y * size - markerSize / 2,
              },
            ]}
          />
        )}
      </View>
      <BoardGrid
        tiles={TILES}
        columnCount={COLUMN_COUNT}
        rowCount={ROWS.length}
        currentIds={[currentPart?.id]}
        onSelect={onSelect}
        width={width}
        height={height}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    body: { position: 'absolute' },
    marker: {
      position: 'absolute',
      borderWidth: 5,
      borderColor: colors.error,
      borderRadius: RADII.pill,
    },
  });
