import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import Text from '../Text';
import RoundButton from './RoundButton';

const MAX_DOT_COUNT = 8;

/** Page buttons, which wrap around so that neither is ever a dead control. */
export default function Pager({
  pageIndex,
  pageCount,
  maxDotCount = MAX_DOT_COUNT,
  onChange,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const turnPage = offset =>
    onChange((pageIndex + offset + pageCount) % pageCount);
  return (
    <View style={styles.pager}>
      <RoundButton
        label={t('common.previousPage')}
        icon="caret-back"
        scanGroup="pager"
        onSelect={() => turnPage(-1)}
      />
      {pageCount > maxDotCount ? (
        <Text
          variant="heading"
          maxScale={1.5}
        >{`${pageIndex + 1} / ${pageCount}`}</Text>
      ) : (
        <View style={styles.dots}>
          {Array.from({ length: pageCount }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
      )}
      <RoundButton
        label={t('common.nextPage')}
        icon="caret-forward"
        variant="primary"
        scanGroup="pager"
        onSelect={() => turnPage(1)}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pager: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 20,
    },
    dots: { flexDirection: 'row', gap: 8 },
    dot: {
      width: 10,
      height: 10,
      borderRadius: 5,
      backgroundColor: colors.outline,
    },
    currentDot: { width: 24, backgroundColor: colors.primary },
  });
