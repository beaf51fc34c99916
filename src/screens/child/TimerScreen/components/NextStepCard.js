import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ItemLabel from '../../../../components/child/ItemLabel';
import TurnBadge from '../../../../components/child/TurnBadge';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import { useServices } from '../../../../hooks/useServices';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const PADDING = 12;
/** The width of a row that is neither its picture nor its label. */
const ROW_MARGIN = 134;

/** What follows the timer: a row under the disc, or a column beside it. */
export default function NextStepCard({ step, isDue, isColumn, width, height }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const { label, imageRef } = step;
  const pictureSize = isColumn
    ? Math.min(width * 0.7, height * 0.36)
    : height * 0.74;
  const labelBox = isColumn
    ? { fitWidth: width - 3 * PADDING, fitHeight: height * 0.22 }
    : {
        fitWidth: width - pictureSize - ROW_MARGIN,
        fitHeight: height - PADDING,
      };
  return (
    <Selectable
      label={t('day.turnLabel', { turn: t('day.next'), label })}
      onSelect={() => speech.speak(t('day.nextSpeech', { label }))}
      style={[
        styles.card,
        isColumn ? styles.column : styles.row,
        { width, height },
        isDue && styles.due,
      ]}
    >
      <TurnBadge turn="next" />
      <Picture imageRef={imageRef} size={pictureSize} />
      <ItemLabel
        item={step}
        size={22}
        align={isColumn ? 'center' : 'left'}
        numberOfLines={2}
        style={styles.label}
        {...labelBox}
      />
    </Selectable>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: PADDING,
      paddingHorizontal: PADDING,
      borderRadius: RADII.large,
      ...surface,
    },
    row: { flexDirection: 'row' },
    column: { justifyContent: 'center' },
    due: { borderWidth: 4, borderColor: colors.violet },
    label: { flexShrink: 1 },
  });
