import { StyleSheet, View } from 'react-native';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import Text from '../../../../components/Text';
import { getSpokenText } from '../../../../domain/scheduleItems';
import { useServices } from '../../../../hooks/useServices';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';
import StepStrip, { getStripHeight } from './StepStrip';

const GAP = 12;
const PADDING = 20;

/** The task's progress, and the current step, which speaks again when selected. */
export default function StepCard({ step, steps, doneIds, width, height }) {
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const text = getSpokenText(step);
  const stripHeight = getStripHeight(steps.length, { width, height });
  const innerWidth = width - 2 * PADDING;
  const innerHeight = height - stripHeight - GAP - 2 * PADDING;
  const isRow = innerWidth > innerHeight * 1.5;
  const pictureSize = isRow
    ? Math.min(innerHeight * 0.9, innerWidth * 0.45)
    : Math.min(innerHeight * 0.68, innerWidth);
  const textBox = isRow
    ? { fitWidth: innerWidth - pictureSize - PADDING, fitHeight: innerHeight }
    : { fitWidth: innerWidth, fitHeight: innerHeight - pictureSize - PADDING };
  return (
    <View style={styles.stage}>
      <StepStrip
        steps={steps}
        currentId={step.id}
        doneIds={doneIds}
        size={stripHeight}
      />
      <Selectable
        label={step.label}
        onSelect={() => speech.speak(text)}
        style={[styles.card, isRow && styles.row]}
      >
        <Picture imageRef={step.imageRef} size={pictureSize} />
        <Text
          variant={step.isTyped ? 'title' : 'childDisplay'}
          size={Math.min(Math.max(pictureSize * 0.1, 24), 44)}
          align={isRow ? 'left' : 'center'}
          style={styles.text}
          {...textBox}
        >
          {text}
        </Text>
      </Selectable>
    </View>
  );
}

const createStyles = ({ surface }) =>
  StyleSheet.create({
    stage: { flex: 1, gap: GAP },
    card: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: PADDING,
      padding: PADDING - 2,
      borderRadius: RADII.large,
      ...surface,
    },
    row: { flexDirection: 'row' },
    text: { flexShrink: 1 },
  });
