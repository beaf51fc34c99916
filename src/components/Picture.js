import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getPictureSource, hasPhoto } from '../content/pictures';
import { useMediaUri } from '../hooks/useMediaUri';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';

function SquareImage({ source, isPhoto, size, style }) {
  const frame = { width: size, height: size };
  if (!source) {
    return (
      <View style={[frame, styles.missing, style]}>
        <Icon name="image-outline" size={size * 0.6} color="outline" />
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={source}
      resizeMode={isPhoto ? 'cover' : 'contain'}
      fadeDuration={0}
      style={[frame, isPhoto && { borderRadius: size * 0.16 }, style]}
    />
  );
}

function PersonalPhoto({ mediaRef, studentId, ...imageProps }) {
  const uri = useMediaUri(mediaRef, studentId);
  return <SquareImage source={uri && { uri }} isPhoto {...imageProps} />;
}

/**
 * A square picture, from `pictureId` or from a record's `imageRef`. It follows
 * the child's image style unless `imageStyle` is given.
 */
function Picture({ pictureId, imageRef, studentId, imageStyle, size, style }) {
  const theme = useTheme();
  const [refKind, refId] = imageRef?.split(':') ?? ['picture', pictureId];
  if (refKind === 'media') {
    return (
      <PersonalPhoto
        mediaRef={imageRef}
        studentId={studentId}
        size={size}
        style={style}
      />
    );
  }
  const appliedStyle = imageStyle ?? theme.imageStyle;
  return (
    <SquareImage
      source={getPictureSource(refId, appliedStyle)}
      isPhoto={appliedStyle === 'photo' && hasPhoto(refId)}
      size={size}
      style={style}
    />
  );
}

export default memo(Picture);

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center' },
});
