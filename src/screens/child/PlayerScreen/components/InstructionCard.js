import { StyleSheet, View } from 'react-native';
import Picture from '../../../../components/Picture';
import Text from '../../../../components/Text';
import VisualView from '../../../../components/VisualView';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useVoiceStatus } from '../../../../hooks/useSpeechState';
import { useStyles, useTheme } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';
import { CARD_GAP, CARD_PADDING, getCardLayout } from '../layout';
import CardBack from './CardBack';
import ReplayButton from './ReplayButton';

const FONT_SIZE = 24;
const NO_VOICE_FACTOR = 1.4;
/** A card at least this wide is on a tablet, where its text starts larger. */
const WIDE_CARD_WIDTH = 600;
const WIDE_CARD_FACTOR = 1.35;
const WIDE_TEXT_MARGIN = 16;

/** The question: `sample`, or else `pictureId`, with its text and the replay button. `style` sizes it. */
export default function InstructionCard({
  text,
  sample,
  pictureId = 'ear',
  imageStyle,
  activeStep,
  isHighlighted,
  isSampleHidden,
  onReplay,
  style,
}) {
  const styles = useStyles(createStyles);
  const { textScale } = useTheme();
  const [size, layoutProps] = useLayoutSize();
  const voiceFactor = useVoiceStatus() === 'missing' ? NO_VOICE_FACTOR : 1;

  function renderPicture(pictureSize) {
    if (!sample) {
      return (
        <Picture
          pictureId={pictureId}
          imageStyle="realistic"
          size={pictureSize.height}
        />
      );
    }
    return isSampleHidden ? (
      <CardBack {...pictureSize} iconName="help" />
    ) : (
      <View testID="sample">
        <VisualView
          visual={sample}
          imageStyle={imageStyle}
          activeStep={activeStep}
          {...pictureSize}
        />
      </View>
    );
  }

  function renderContent() {
    const isWide = size.width >= WIDE_CARD_WIDTH;
    const factor = voiceFactor * (isWide ? WIDE_CARD_FACTOR : 1);
    const textMargin = isWide ? WIDE_TEXT_MARGIN : 0;
    const { isStacked, pictureSize, textSize } = getCardLayout({
      ...size,
      aspectRatio: sample?.aspectRatio ?? null,
      textScale: textScale * factor,
    });
    return (
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        {renderPicture(pictureSize)}
        <View
          style={[
            styles.textRow,
            isStacked ? styles.stackedTextRow : styles.shrinking,
          ]}
        >
          <Text
            role="heading"
            variant="childTitle"
            size={FONT_SIZE * factor}
            align="center"
            fitWidth={textSize.width - 2 * textMargin}
            fitHeight={textSize.height}
            style={[styles.shrinking, { marginHorizontal: textMargin }]}
          >
            {text}
          </Text>
          <ReplayButton onSelect={onReplay} />
        </View>
      </View>
    );
  }

  return (
    <View style={style} {...layoutProps}>
      <View
        testID={isHighlighted ? 'sample-highlight' : undefined}
        style={[styles.frame, isHighlighted && styles.highlightedFrame]}
      />
      {size && renderContent()}
    </View>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    frame: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADII.large,
      ...surface,
    },
    highlightedFrame: { inset: -2, borderWidth: 5, borderColor: colors.accent },
    content: {
      position: 'absolute',
      inset: CARD_PADDING,
      alignItems: 'center',
      justifyContent: 'center',
      gap: CARD_GAP,
    },
    inlineContent: { flexDirection: 'row' },
    textRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: CARD_GAP,
    },
    stackedTextRow: { alignSelf: 'stretch' },
    shrinking: { flexShrink: 1 },
  });
