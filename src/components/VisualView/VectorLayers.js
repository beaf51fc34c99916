import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import {
  getShapePath,
  getTextBaseline,
  VISUAL_HEIGHT,
} from '../../content/visuals';
import { FONTS } from '../../theme/typography';

function VectorLayer({ layer }) {
  const transform = layer.rotation
    ? `rotate(${layer.rotation} ${layer.x} ${layer.y})`
    : undefined;
  if (layer.type === 'text') {
    return (
      <Text
        x={layer.x}
        y={getTextBaseline(layer)}
        fill={layer.fill}
        fontFamily={FONTS.child}
        fontSize={layer.height}
        textAnchor="middle"
        transform={transform}
      >
        {layer.text}
      </Text>
    );
  }
  return (
    <Path
      d={getShapePath(layer)}
      fill={layer.fill}
      stroke={layer.stroke}
      strokeWidth={layer.strokeWidth}
      strokeDasharray={
        layer.isDashed
          ? [layer.strokeWidth * 3, layer.strokeWidth * 2]
          : undefined
      }
      strokeLinejoin="round"
      transform={transform}
    />
  );
}

export default function VectorLayers({ layers, aspectRatio, width, height }) {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${VISUAL_HEIGHT * aspectRatio} ${VISUAL_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      {layers.map((layer, index) => (
        <VectorLayer key={index} layer={layer} />
      ))}
    </Svg>
  );
}
