import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Picture from '../Picture';
import Text from '../Text';

export const BAR_PICTURE_SIZE = 34;
export const BAR_PILL_HEIGHT = 44;

/** What a button of the navigation bar shows: `pictureId` and `children` in a pill, and `caption`. */
export default function BarButtonFace({
  pictureId,
  caption,
  captionRole,
  isCurrent,
  pillStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={[styles.pill, isCurrent && styles.currentPill, pillStyle]}>
        {pictureId && (
          <Picture
            pictureId={pictureId}
            imageStyle="realistic"
            size={BAR_PICTURE_SIZE}
          />
        )}
        {children}
      </View>
      <Text
        role={captionRole}
        variant="label"
        size={13}
        maxScale={1.5}
        color={isCurrent ? 'accentText' : 'text'}
        style={styles.caption}
      >
        {caption}
      </Text>
    </>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    pill: {
      width: 62,
      height: BAR_PILL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    currentPill: { backgroundColor: colors.accentSoft, ...outline },
    caption: { fontVariant: ['tabular-nums'] },
  });
