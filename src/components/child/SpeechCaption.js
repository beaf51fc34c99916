import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useVoiceStatus } from '../../hooks/useSpeechState';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Text from '../Text';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 120;
const MARGIN = 4;
const HORIZONTAL_PADDING = 12;
/** Up to this length the caption is one line, which leaves a board's first row visible. */
const WORD_LENGTH = 10;
const WORD_HEIGHT = 42;
/** Covers the tabs above a board, and no more. */
const MIN_HEIGHT = 66;

/**
 * Shows each utterance enlarged: with no Korean voice, together with a note for the
 * adult, and on a board (`isBoard`), whose labels cannot follow the text scale.
 */
export default function SpeechCaption({ top, isBoard }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const isVoiceMissing = useVoiceStatus() === 'missing';
  const isEnabled = (useTheme().textScale > 1 && isBoard) || isVoiceMissing;
  const [text, setText] = useState(null);

  useEffect(() => {
    let timer;
    const unsubscribe = speech.subscribe(() => {
      const state = speech.getState();
      if (isEnabled && state.text) {
        setText(state.text);
        clearTimeout(timer);
        timer = setTimeout(
          () => setText(null),
          BASE_DURATION_MS + state.text.length * DURATION_PER_CHARACTER_MS,
        );
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [speech, isEnabled]);

  if (text === null) {
    return null;
  }
  return (
    <View role="alert" style={[styles.caption, { top: top + MARGIN }]}>
      <Text
        variant="display"
        size={44}
        color="onPrimary"
        align="center"
        fitWidth={width - 2 * (MARGIN + HORIZONTAL_PADDING)}
        fitHeight={text.length <= WORD_LENGTH ? WORD_HEIGHT : height * 0.16}
      >
        {text}
      </Text>
      {isVoiceMissing && (
        <Text
          variant="caption"
          size={12}
          color="onPrimary"
          align="center"
          maxScale={1}
        >
          {t('common.noVoiceNote')}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    caption: {
      position: 'absolute',
      left: MARGIN,
      right: MARGIN,
      minHeight: MIN_HEIGHT,
      justifyContent: 'center',
      paddingHorizontal: HORIZONTAL_PADDING,
      paddingVertical: 3,
      borderRadius: RADII.large,
      backgroundColor: colors.adultBar,
      pointerEvents: 'none',
    },
  });
