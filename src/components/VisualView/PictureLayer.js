import { Image, StyleSheet, View } from 'react-native';

import { getPictureSource, hasPhoto } from '../../content/pictures';
import { getLayerFrame, getUncroppedFrame } from '../../content/visuals';

const PHOTO_RADIUS_RATIO = 0.1;

export default function PictureLayer({ layer, scale, imageStyle }) {
  const frame = getLayerFrame(layer, scale);
  const isWholePhoto =
    imageStyle === 'photo' && hasPhoto(layer.pictureId) && !layer.crop;
  const appearance = {
    borderRadius: isWholePhoto ? frame.width * PHOTO_RADIUS_RATIO : 0,
    transform: [
      { rotate: `${layer.rotation ?? 0}deg` },
      { scaleX: layer.isMirrored ? -1 : 1 },
    ],
  };

  return (
    <View style={[styles.frame, frame, appearance]}>
      <Image
        source={getPictureSource(layer.pictureId, imageStyle)}
        tintColor={layer.tint}
        resizeMode="contain"
        fadeDuration={0}
        style={[styles.image, getUncroppedFrame(layer, scale)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  image: { position: 'absolute' },
});
