import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ScenePhoto from '../../../../components/ScenePhoto';
import Text from '../../../../components/Text';
import {
  getPhotoSize,
  toDisplayPosition,
  toPhotoPoint,
} from '../../../../domain/sceneLayout';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useStyles } from '../../../../hooks/useTheme';
import { CHILD_TARGET_SIZE, RADII } from '../../../../theme';

const MARKER_SIZE = CHILD_TARGET_SIZE;
const MAX_WINDOW_HEIGHT_RATIO = 0.5;
/** Below a scroll view's own threshold, so that a drag moves the marker and not the page. */
const DRAG_THRESHOLD = 2;
const MAX_TAP_DISTANCE = 10;

function HotspotMarker({ number, position, isActive, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [draggedPosition, setDraggedPosition] = useState(null);
  const getPosition = event => ({
    x: position.x + event.translationX,
    y: position.y + event.translationY,
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onUpdate(event => setDraggedPosition(getPosition(event)))
    .onEnd(event => onMove(getPosition(event)))
    .onFinalize(() => setDraggedPosition(null));
  const { x, y } = draggedPosition ?? position;
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={t('scenes.editor.marker', { number })}
        collapsable={false}
        style={[
          styles.marker,
          { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 },
        ]}
      >
        <View
          style={[
            styles.ring,
            (isActive || draggedPosition) && styles.activeRing,
          ]}
        >
          <View style={styles.number}>
            <Text variant="label" color="onPrimary" maxScale={1}>
              {number}
            </Text>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** The photo being edited. `onTap(point)` and `onMove(hotspotId, point)` give points on the unrotated photo. */
export default function HotspotCanvas({
  scene,
  studentId,
  activeId,
  onTap,
  onMove,
}) {
  const styles = useStyles(createStyles);
  const [size, layoutProps] = useLayoutSize();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  function renderPhoto() {
    const photoSize = getPhotoSize(scene, {
      width: size.width,
      height: maxHeight,
    });
    const toPoint = position =>
      toPhotoPoint(position, photoSize, scene.rotation);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(event => onTap(toPoint(event)));
    return (
      <View style={photoSize}>
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View testID="scene-canvas" collapsable={false}>
            <ScenePhoto scene={scene} studentId={studentId} {...photoSize} />
          </View>
        </GestureDetector>
        {scene.hotspots.map((hotspot, index) => (
          <HotspotMarker
            key={hotspot.id}
            number={index + 1}
            position={toDisplayPosition(hotspot, photoSize, scene.rotation)}
            isActive={hotspot.id === activeId}
            onMove={position => onMove(hotspot.id, toPoint(position))}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.canvas} {...layoutProps}>
      {size && renderPhoto()}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    canvas: { alignItems: 'center' },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderWidth: 3,
      borderColor: colors.card,
      borderRadius: RADII.pill,
    },
    ring: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 3,
      borderColor: colors.primary,
      borderRadius: RADII.pill,
    },
    activeRing: { borderWidth: 6, borderColor: colors.accent },
    number: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
