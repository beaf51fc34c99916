import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoardGrid from '../../../../components/child/BoardGrid';
import Picture from '../../../../components/Picture';
import { BODY_PARTS, BODY_PICTURE_ID } from '../../../../content/routines';
import { createPictureRef } from '../../../../domain/mediaRefs';
import { useIsShortWindow } from '../../../../hooks/useIsShortWindow';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const BODY_COLUMN_COUNT = 2;

/** `rows` has the body part ids. The two middle cells of its first `bodyRowCount` rows hold the body. */
function createLayout(rows, bodyRowCount) {
  const tiles = rows.flat().map(id => {
    const part = BODY_PARTS.find(bodyPart => bodyPart.id === id);
    return (
      part && {
        ...part,
        imageRef: createPictureRef(part.pictureId),
        tint: 'red',
      }
    );
  });
  return {
    tiles,
    rowCount: rows.length,
    columnCount: rows[0].length,
    bodyRowCount,
  };
}

const TALL_LAYOUT = createLayout(
  [
    ['head', null, null, 'eye'],
    ['ear', null, null, 'tooth'],
    ['neck', null, null, 'chest'],
    ['belly', null, null, 'arm'],
    ['hand', 'leg', 'foot', null],
  ],
  4,
);

const SHORT_LAYOUT = createLayout(
  [
    ['head', 'eye', null, null, 'ear', 'tooth'],
    ['neck', 'chest', null, null, 'belly', 'arm'],
    ['hand', 'leg', null, null, 'foot', null],
  ],
  3,
);

/** A body to point at, with a tile for each part, since parts of the face are too small to select. */
export default function BodyPointer({ currentPart, onSelect, width, height }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bodyRowCount, ...grid } = useIsShortWindow()
    ? SHORT_LAYOUT
    : TALL_LAYOUT;
  const bodyWidth = (width * BODY_COLUMN_COUNT) / grid.columnCount;
  const bodyHeight = (height * bodyRowCount) / grid.rowCount;
  // The figure takes the middle 74 % of its square picture.
  const size = Math.min(bodyHeight - 8, bodyWidth / 0.74);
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
        {...grid}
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
