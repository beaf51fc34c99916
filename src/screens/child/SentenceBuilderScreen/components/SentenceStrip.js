import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import PillButton from '../../../../components/child/PillButton';
import RoundButton from '../../../../components/child/RoundButton';
import TileSequence from '../../../../components/child/TileSequence';
import Text from '../../../../components/Text';
import { buildSentence, buildWordSequence } from '../../../../domain/grammar';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useServices } from '../../../../hooks/useServices';
import { useStyles } from '../../../../hooks/useTheme';
import { selectActiveStudentId } from '../../../../state/account';
import {
  clearSentenceDraft,
  saveSentence,
  selectIsSentenceFull,
  selectIsSentenceSaved,
  selectSentenceDraft,
  updateSentenceDraft,
} from '../../../../state/sentences';
import { RADII } from '../../../../theme';

const TALL_HEIGHT = 740;

function getDraftText(tiles, { tense, mood, output }, register) {
  const lexemes = tiles.map(tile => tile.lexeme);
  if (lexemes.length === 0) {
    return '';
  }
  return output === 'words'
    ? buildWordSequence(lexemes, { register })
    : buildSentence(lexemes, { register, tense, mood });
}

function SentenceStrip({ board, register }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const [size, layoutProps] = useLayoutSize();
  const isTall = useWindowDimensions().height >= TALL_HEIGHT;
  const draft = useSelector(selectSentenceDraft);
  const tiles = draft.tileIds.map(board.getTile).filter(Boolean);
  const tileIds = tiles.map(tile => tile.id);
  const text = getDraftText(tiles, draft, register);
  const canSave = useSelector(state => selectActiveStudentId(state) !== null);
  const isSaved = useSelector(state => selectIsSentenceSaved(state, text));
  const isFull = useSelector(selectIsSentenceFull);
  const controlProps = { scanGroup: 'controls', disabled: tiles.length === 0 };
  const tileHeight = isTall ? 64 : 44;
  const textHeight = isTall ? 38 : 28;

  function announceEdit(spokenKey, action) {
    speech.speak(t(`talk.sentence.${spokenKey}`));
    dispatch(action);
  }

  return (
    <View style={[styles.card, isFull && styles.fullCard]}>
      <View style={{ height: tileHeight + textHeight }} {...layoutProps}>
        {size && (
          <>
            <TileSequence
              tiles={tiles}
              width={size.width}
              height={tileHeight}
              hasEmptySlot={!isFull}
            />
            <View style={styles.text}>
              <Text
                testID="sentence-text"
                variant={text ? 'title' : 'body'}
                color={text ? 'text' : 'textSecondary'}
                numberOfLines={2}
                fitWidth={size.width}
                fitHeight={textHeight}
              >
                {text || t('talk.sentence.placeholder')}
              </Text>
            </View>
          </>
        )}
      </View>
      <View style={styles.controls}>
        <PillButton
          label={t('talk.sentence.speakShort')}
          aria-label={t('talk.sentence.speak')}
          icon="volume-high"
          isCompact
          onSelect={() => speech.speak(text)}
          style={styles.speak}
          {...controlProps}
        />
        <RoundButton
          label={t('talk.sentence.undo')}
          icon="backspace"
          variant="control"
          onSelect={() =>
            announceEdit(
              'undo',
              updateSentenceDraft({ tileIds: tileIds.slice(0, -1) }),
            )
          }
          {...controlProps}
        />
        <RoundButton
          label={t('talk.sentence.clear')}
          icon="trash"
          variant="control"
          onSelect={() => announceEdit('clear', clearSentenceDraft())}
          {...controlProps}
        />
        {canSave && (
          <RoundButton
            label={t(isSaved ? 'talk.sentence.saved' : 'talk.sentence.save')}
            pictureId={isSaved ? undefined : 'star'}
            icon={isSaved ? 'checkmark' : undefined}
            variant="control"
            onSelect={() =>
              announceEdit('saved', saveSentence({ tileIds, text }))
            }
            {...controlProps}
          />
        )}
      </View>
    </View>
  );
}

export default memo(SentenceStrip);

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: 10,
      paddingVertical: 8,
      borderRadius: RADII.large,
      ...surface,
    },
    // An outline, unlike a border, moves no control.
    fullCard: {
      outlineWidth: 3,
      outlineStyle: 'solid',
      outlineColor: colors.accent,
    },
    text: { flex: 1, justifyContent: 'center' },
    controls: { flexDirection: 'row', gap: 5 },
    speak: { flex: 1, maxWidth: 420 },
  });
