import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listVisibleLayers, VISUAL_HEIGHT } from '../../content/visuals';
import PictureLayer from './PictureLayer';
import VectorLayers from './VectorLayers';

/** Groups adjacent shapes and texts, so that they share one native SVG view. */
function groupLayers(layers) {
  const groups = [];
  for (const layer of layers) {
    const previousGroup = groups[groups.length - 1];
    if (
      layer.type !== 'picture' &&
      previousGroup &&
      previousGroup[0].type !== 'picture'
    ) {
      previousGroup.push(layer);
    } else {
      groups.push([layer]);
    }
  }
  return groups;
}

/** Draws `visual` centred in a `width` x `height` box. The parent supplies the accessibility label. */
function VisualView({
  visual,
  width,
  height,
  imageStyle = 'realistic',
  activeStep = null,
}) {
  const scale =
    Math.max(0, Math.min(height, width / visual.aspectRatio)) / VISUAL_HEIGHT;
  const size = {
    width: VISUAL_HEIGHT * visual.aspectRatio * scale,
    height: VISUAL_HEIGHT * scale,
  };

  return (
    <View aria-hidden style={[styles.container, { width, height }]}>
      <View style={size}>
        {groupLayers(listVisibleLayers(visual, activeStep)).map(
          (layers, index) =>
            layers[0].type === 'picture' ? (
              <PictureLayer
                key={index}
                layer={layers[0]}
                scale={scale}
                imageStyle={imageStyle}
              />
            ) : (
              <VectorLayers
                key={index}
                layers={layers}
                aspectRatio={visual.aspectRatio}
                {...size}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default memo(VisualView);
