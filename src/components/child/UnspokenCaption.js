import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Text from '../Text';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 120;
const MARGIN = 8;
const PADDING = 14;

/** With no Korean voice, shows each utterance enlarged, with a note for the adult. */
export default function UnspokenCaption({ top }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const [text, setText] = useState(null);

  useEffect(() => {
    let timer;
    const unsubscribe = speech.subscribe(() => {
      const state = speech.getState();
      if (state.voiceStatus === 'missing' && state.text) {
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
  }, [speech]);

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
        fitWidth={width - 2 * (MARGIN + PADDING)}
        fitHeight={height * 0.2}
      >
        {text}
      </Text>
      <Text variant="caption" color="onPrimary" align="center" maxScale={1.2}>
        {t('common.noVoiceNote')}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    caption: {
      position: 'absolute',
      left: MARGIN,
      right: MARGIN,
      gap: 4,
      padding: PADDING,
      borderRadius: RADII.large,
      backgroundColor: colors.adultBar,
      pointerEvents: 'none',
    },
  });
