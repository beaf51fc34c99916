import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Picture from '../../../../components/Picture';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

/** `x` is the centre as a share of the width; `top` and `size` are shares of the height. */
const PROPS = [
  { pictureId: 'sun', x: 0.14, top: 0.07, size: 0.26 },
  { pictureId: 'balloon', x: 0.62, top: 0.06, size: 0.24 },
  { pictureId: 'slide', x: 0.75, top: 0.32, size: 0.52 },
  { pictureId: 'mascot', x: 0.36, top: 0.4, size: 0.48 },
  { pictureId: 'soccer_ball', x: 0.12, top: 0.72, size: 0.18 },
];

export default function PlaygroundPicture({ width, height }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.freePlayBoard')}
      style={[styles.sky, { width, height }]}
    >
      <View style={styles.grass} />
      {PROPS.map(({ pictureId, x, top, size }) => (
        <Picture
          key={pictureId}
          pictureId={pictureId}
          imageStyle="realistic"
          size={size * height}
          style={[
            styles.prop,
            { left: x * width - (size * height) / 2, top: top * height },
          ]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    sky: {
      justifyContent: 'flex-end',
      borderRadius: RADII.large,
      backgroundColor: colors.sky,
      overflow: 'hidden',
      ...outline,
    },
    grass: { height: '28%', backgroundColor: colors.grass },
    prop: { position: 'absolute' },
  });
