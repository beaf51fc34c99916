import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FocusScreen from '../../../components/child/FocusScreen';
import PillButton from '../../../components/child/PillButton';
import Picture from '../../../components/Picture';
import Text from '../../../components/Text';
import { getSpokenText } from '../../../domain/scheduleItems';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useServices } from '../../../hooks/useServices';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { RADII } from '../../../theme';
import BodyPointer from './components/BodyPointer';

const BORDER_WIDTH = 5;
const PADDING = 8;

/** The picture's fraction of the card when the text is beside it, and when it is below it. */
const PICTURE_SHARES = { row: 0.56, column: 0.55 };
const BODY_PICTURE_SHARES = { row: 0.68, column: 0.78 };

function splitStage(stage, { row, column }) {
  const width = stage.width - 2 * (BORDER_WIDTH + PADDING);
  const height = stage.height - 2 * (BORDER_WIDTH + PADDING);
  const isRow = width > height * 1.3;
  return {
    isRow,
    pictureBox: isRow
      ? { width: width * row, height }
      : { width, height: height * column },
    textBox: isRow
      ? { width: width * (1 - row) - PADDING, height }
      : { width, height: height * (1 - column) },
  };
}

/** One card, large enough for a stranger to read. It speaks, and never dials. */
export default function SafetyCardScreen({ route }) {
  const { card } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const [bodyPart, setBodyPart] = useState(null);
  const message = bodyPart?.spokenText ?? getSpokenText(card);
  const hasBodyPicture = card.builtInId === 'hurt';
  useKeepAwake('safetyCard', useIsFocused());

  function pointAtBodyPart(part) {
    speech.speak(part.spokenText);
    setBodyPart(part);
  }

  function renderCard(stage) {
    const { isRow, pictureBox, textBox } = splitStage(
      stage,
      hasBodyPicture ? BODY_PICTURE_SHARES : PICTURE_SHARES,
    );
    return (
      <View style={[styles.card, isRow && styles.row]}>
        <View style={[styles.centered, pictureBox]}>
          {hasBodyPicture ? (
            <BodyPointer
              currentPart={bodyPart}
              onSelect={pointAtBodyPart}
              {...pictureBox}
            />
          ) : (
            <Picture
              imageRef={card.imageRef}
              size={Math.min(pictureBox.width, pictureBox.height)}
            />
          )}
        </View>
        <View style={[styles.centered, textBox]}>
          <Text
            variant="display"
            size={52}
            align="center"
            fitWidth={textBox.width}
            fitHeight={textBox.height}
          >
            {message}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <FocusScreen
      title={card.label}
      isTyped={card.isTyped}
      backgroundColor={colors.pageTints.red}
      renderStage={renderCard}
      controls={
        <PillButton
          label={t('talk.safety.repeat')}
          icon="volume-high"
          onSelect={() => speech.speak(message)}
          style={styles.repeat}
        />
      }
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      flex: 1,
      padding: PADDING,
      borderWidth: BORDER_WIDTH,
      borderColor: colors.error,
      borderRadius: RADII.large + 4,
      backgroundColor: colors.card,
    },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    centered: { alignItems: 'center', justifyContent: 'center' },
    repeat: { flex: 1 },
  });
