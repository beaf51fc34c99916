import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import VisualView from '../../../../components/VisualView';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../../../../content/play';
import { useSpriteStyle } from './useSpriteStyle';

const FRAME_MS = 280;
const REPEAT_DELAY_MS = 1000;
const MAX_SPREAD = 1.5;

/** Returns the Visual to show: a sprite with `frames` steps through them and rests on the last. */
function useSpriteVisual(
  { visual, frames, repeatsFrames, tempo = 1 },
  isMoving,
) {
  const [position, setPosition] = useState({ frames, index: 0 });
  const index = position.frames === frames ? position.index : 0;
  const hasNextFrame =
    frames?.length > 1 && (repeatsFrames || index < frames.length - 1);

  useEffect(() => {
    if (!hasNextFrame || !isMoving) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setPosition({ frames, index: (index + 1) % frames.length }),
      (index === frames.length - 1 ? REPEAT_DELAY_MS : FRAME_MS) / tempo,
    );
    return () => clearTimeout(timeoutId);
  }, [frames, index, hasNextFrame, isMoving, tempo]);

  return frames ? frames[index] : visual;
}

/** Sizes follow the stage's tighter axis. Positions spread along the other one, up to MAX_SPREAD. */
function getFrame(sprite, { width, height }) {
  const scale = Math.min(width / STAGE_WIDTH, height / STAGE_HEIGHT);
  const scaleX = Math.min(width / STAGE_WIDTH, scale * MAX_SPREAD);
  const scaleY = Math.min(height / STAGE_HEIGHT, scale * MAX_SPREAD);
  return {
    x: width / 2 + (sprite.x - STAGE_WIDTH / 2) * scaleX,
    y: height / 2 + (sprite.y - STAGE_HEIGHT / 2) * scaleY,
    size: sprite.size * scale,
    width,
    height,
  };
}

function Sprite({ sprite, stageSize, imageStyle, isMoving, isEmphasized }) {
  const frame = getFrame(sprite, stageSize);
  const visual = useSpriteVisual(sprite, isMoving);
  const animatedStyle = useSpriteStyle(sprite, frame, {
    isMoving,
    isEmphasized,
  });
  return (
    <Animated.View
      style={[styles.sprite, { opacity: sprite.opacity }, animatedStyle]}
    >
      <VisualView
        visual={visual}
        width={frame.size}
        height={frame.size}
        imageStyle={imageStyle}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', left: 0, top: 0 },
});

export default memo(Sprite);
