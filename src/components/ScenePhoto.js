import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getPhotoSize, isSideways } from '../domain/sceneLayout';
import { useMediaUri } from '../hooks/useMediaUri';
import { useStyles } from '../hooks/useTheme';
import { RADII } from '../theme';
import Icon from './Icon';

/** A scene's rotated photo, cropped to fill `width` by `height`. */
function ScenePhoto({ scene, studentId, width, height, style }) {
  const styles = useStyles(createStyles);
  const uri = useMediaUri(scene.photoRef, studentId);
  const size = getPhotoSize(scene, { width, height }, true);
  const imageSize = isSideways(scene.rotation)
    ? { width: size.height, height: size.width }
    : size;
  const imageStyle = {
    ...imageSize,
    left: (width - imageSize.width) / 2,
    top: (height - imageSize.height) / 2,
    transform: [{ rotate: `${scene.rotation}deg` }],
  };
  return (
    <View testID="scene-photo" style={[styles.frame, { width, height }, style]}>
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          fadeDuration={0}
          style={[styles.image, imageStyle]}
        />
      ) : (
        <Icon name="image-outline" size={32} color="textSecondary" />
      )}
    </View>
  );
}

export default memo(ScenePhoto);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.medium,
      backgroundColor: colors.control,
      overflow: 'hidden',
    },
    image: { position: 'absolute' },
  });
