import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import Picture from '../../../../components/Picture';
import { useLoopProgress } from '../hooks/useLoopProgress';
import Particles from './Particles';

/** How far a moving part travels from its rest position, as a fraction of the stage. */
const SWAY_X = 0.06;
const SWAY_Y = 0.012;

/** Moves `children` around a flat ellipse once per `durationMs`. */
function Sway({ durationMs, size, isActive, style, children }) {
  const { width, height } = size;
  const progress = useLoopProgress(durationMs, isActive);
  const animatedStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * progress.get();
    return {
      transform: [
        { translateX: Math.sin(angle) * SWAY_X * width },
        { translateY: (1 - Math.cos(angle)) * SWAY_Y * height },
      ],
    };
  });
  return (
    <Animated.View style={[styles.part, style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

function Scenery({ scene, size, isActive }) {
  const { ornaments = [], layers = [], particles } = scene;
  const { width, height } = size;

  function renderOrnament({ pictureId, x, y, size: ratio, driftMs }) {
    const side = ratio * Math.min(width, height * 0.7);
    return (
      <Sway
        key={`${pictureId}:${x}`}
        durationMs={driftMs}
        size={size}
        isActive={isActive}
        style={{ left: x * width - side / 2, top: y * height - side / 2 }}
      >
        <Picture pictureId={pictureId} imageStyle="realistic" size={side} />
      </Sway>
    );
  }

  const renderLayer = ({ path, color, swellMs }) => (
    <Sway
      key={path}
      durationMs={swellMs}
      size={size}
      isActive={isActive}
      style={{ left: -SWAY_X * width, top: 0 }}
    >
      <Svg
        width={width * (1 + 2 * SWAY_X)}
        height={height}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path d={path} fill={color} />
      </Svg>
    </Sway>
  );

  return (
    <View aria-hidden style={styles.scenery}>
      {particles && (
        <Particles {...particles} size={size} isActive={isActive} />
      )}
      {ornaments.filter(({ isInFront }) => !isInFront).map(renderOrnament)}
      {layers.map(renderLayer)}
      {ornaments.filter(({ isInFront }) => isInFront).map(renderOrnament)}
    </View>
  );
}

export default memo(Scenery);

const styles = StyleSheet.create({
  scenery: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  part: { position: 'absolute' },
});
