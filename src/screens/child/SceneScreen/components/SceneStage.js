import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Picture from '../../../../components/Picture';
import ScenePhoto from '../../../../components/ScenePhoto';
import Selectable from '../../../../components/selection/Selectable';
import Text from '../../../../components/Text';
import {
  getPhotoSize,
  separateMarkers,
  toDisplayPosition,
} from '../../../../domain/sceneLayout';
import { useServices } from '../../../../hooks/useServices';
import { useStyles, useTheme } from '../../../../hooks/useTheme';
import { CHILD_TARGET_SIZE, RADII } from '../../../../theme';

const GAP = 12;
const CAPTION_HEIGHT = 64;
const CAPTION_PICTURE_SIZE = 36;
const MAX_CAPTION_WIDTH = 560;
const MAX_MARKER_SIZE = 120;
/** A marker's share of the photo's shorter side. */
const MARKER_RATIO = 0.22;

/** The photo with its hotspots, above a caption that shows the last selected word. */
export default function SceneStage({ scene, width, height }) {
  const { speech } = useServices();
  const { textScale } = useTheme();
  const styles = useStyles(createStyles);
  const [currentId, setCurrentId] = useState(null);
  const current = scene.hotspots.find(({ id }) => id === currentId);

  const caption = {
    width: Math.min(width, MAX_CAPTION_WIDTH),
    height: CAPTION_HEIGHT * Math.sqrt(textScale),
  };
  const photoSize = getPhotoSize(scene, {
    width,
    height: height - caption.height - GAP,
  });
  const markerSize = Math.round(
    Math.min(
      Math.max(
        Math.min(photoSize.width, photoSize.height) * MARKER_RATIO,
        CHILD_TARGET_SIZE,
      ),
      MAX_MARKER_SIZE,
    ),
  );
  // Markers may overhang the photo wherever the stage has room.
  const box = { width, height: Math.max(photoSize.height, markerSize) };
  const centers = separateMarkers(
    scene.hotspots.map(hotspot => {
      const { x, y } = toDisplayPosition(hotspot, photoSize, scene.rotation);
      return {
        x: x + (box.width - photoSize.width) / 2,
        y: y + (box.height - photoSize.height) / 2,
      };
    }),
    box,
    markerSize,
  );

  function selectHotspot({ id, word }) {
    speech.speak(word);
    setCurrentId(id);
  }

  return (
    <View style={styles.stage}>
      <View style={[styles.box, box]}>
        <ScenePhoto scene={scene} {...photoSize} />
        {scene.hotspots.map((hotspot, index) => (
          <Selectable
            key={hotspot.id}
            label={hotspot.word}
            aria-selected={hotspot === current}
            onSelect={() => selectHotspot(hotspot)}
            style={[
              styles.marker,
              {
                left: centers[index].x - markerSize / 2,
                top: centers[index].y - markerSize / 2,
                width: markerSize,
                height: markerSize,
              },
            ]}
          >
            <View
              style={[styles.ring, hotspot === current && styles.currentRing]}
            />
          </Selectable>
        ))}
      </View>
      <View aria-hidden style={[styles.caption, caption]}>
        <Picture
          pictureId={current ? 'talk' : 'pointing_up'}
          imageStyle="realistic"
          size={CAPTION_PICTURE_SIZE}
        />
        {current && (
          <Text
            variant="display"
            size={30}
            numberOfLines={3}
            fitWidth={caption.width - CAPTION_PICTURE_SIZE - 4 * GAP}
            fitHeight={caption.height - 8}
            style={styles.word}
          >
            {current.word}
          </Text>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    stage: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: GAP,
    },
    box: { alignItems: 'center', justifyContent: 'center' },
    // A light and a dark ring, so that one of them shows on any photo.
    marker: {
      position: 'absolute',
      borderWidth: 4,
      borderColor: colors.card,
      borderRadius: RADII.pill,
    },
    ring: {
      flex: 1,
      borderWidth: 4,
      borderColor: colors.primary,
      borderRadius: RADII.pill,
    },
    currentRing: { borderWidth: 7, borderColor: colors.accent },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: GAP,
      paddingHorizontal: GAP,
      borderRadius: RADII.large,
      ...surface,
    },
    word: { flexShrink: 1 },
  });
