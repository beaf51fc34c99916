import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BACKDROPS, STAGE_HEIGHT, STAGE_WIDTH } from '../../../../content/play';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import Sprite from './Sprite';

/** Draws a scene's backdrop and sprites. The sprite whose `step` is `activeStep` is emphasised. */
export default function PlayScene({
  scene,
  imageStyle,
  activeStep,
  isPaused,
  style,
}) {
  const [size, layoutProps] = useLayoutSize();
  const { color, paths } = BACKDROPS[scene.backdropId];
  return (
    <View
      aria-hidden
      {...layoutProps}
      style={[styles.scene, { backgroundColor: color }, style]}
    >
      {size && (
        <>
          <Svg
            {...size}
            viewBox={`0 0 ${STAGE_WIDTH} ${STAGE_HEIGHT}`}
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
          >
            {paths.map(([pathData, fill]) => (
              <Path key={pathData} d={pathData} fill={fill} />
            ))}
          </Svg>
          {scene.sprites.map(sprite => (
            <Sprite
              key={sprite.id}
              sprite={sprite}
              stageSize={size}
              imageStyle={imageStyle}
              isMoving={scene.isMoving && !isPaused}
              isEmphasized={sprite.step === activeStep}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
