import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { PARTICLE_SHAPES } from '../../../../content/routines/breakScenes';
import { useLoopProgress } from '../hooks/useLoopProgress';

/** Multiples of these irrational steps, modulo 1, spread evenly without forming a grid. */
const X_STEP = 0.618034;
const SIZE_STEP = 0.414214;
const PHASE_STEP = 0.267949;
const SWAY_RATIO = 0.05;
/** Stars stay above the hills. */
const SKY_RATIO = 0.72;

function Particle({ index, count, shape, motion, sizes, progress, size }) {
  const { width, height } = size;
  const [minRatio, maxRatio] = sizes;
  const ratio = minRatio + (maxRatio - minRatio) * ((index * SIZE_STEP) % 1);
  const side = ratio * Math.min(width, height);
  const left = ((index * X_STEP + 0.2) % 1) * width - side / 2;
  const offset = index / count;
  const phase = (index * PHASE_STEP) % 1;

  const animatedStyle = useAnimatedStyle(() => {
    const wave = Math.sin(2 * Math.PI * (progress.get() + phase));
    if (motion === 'twinkle') {
      return {
        opacity: 0.65 + 0.35 * wave,
        transform: [
          { translateY: offset * SKY_RATIO * height },
          { scale: 0.85 + 0.15 * wave },
        ],
      };
    }
    const distance = ((progress.get() + offset) % 1) * (height + side);
    return {
      transform: [
        { translateX: motion === 'fall' ? 0 : wave * SWAY_RATIO * width },
        { translateY: motion === 'rise' ? height - distance : distance - side },
        { rotate: `${motion === 'float' ? wave * 70 : 0}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, { left }, animatedStyle]}>
      <Svg width={side} height={side} viewBox="0 0 100 100">
        {PARTICLE_SHAPES[shape].map(path => (
          <Path key={path.d} {...path} />
        ))}
      </Svg>
    </Animated.View>
  );
}

/** `count` shapes that rise, fall, float down or twinkle, all driven by one animation. */
export default function Particles({ durationMs, isActive, ...particleProps }) {
  const progress = useLoopProgress(durationMs, isActive);
  return Array.from({ length: particleProps.count }, (_, index) => (
    <Particle
      key={index}
      index={index}
      progress={progress}
      {...particleProps}
    />
  ));
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', top: 0 },
});
