/**
 * The open-ended kinds. An `explore` level is `{description, isInterruptible, allowsPhotos, createTurn(context)}`;
 * src/domain/play describes the turn that it returns. An `imitate` level is `{description, models}`.
 */
import { createPlayState, listVisibleOptions } from '../../domain/play';
import { createRandom } from '../../domain/random';
import { RUN_ITEM_COUNT } from '../../domain/runs';
import { hasPhoto } from '../pictures';
import { listPictureIds } from '../visuals';
import { resolveIllustrationStyle } from './generateItems';
import { createImitationTurn } from './imitationTurn';

const MIN_OPTION_COUNT = 5;
const MAX_SEED = 2 ** 31 - 1;

function isPhotographed({ visual }) {
  const pictureIds = listPictureIds(visual);
  return pictureIds.length > 0 && pictureIds.every(hasPhoto);
}

/** Returns the `options` to offer and the one `imageStyle` that all of them can be shown in. */
function resolveOptions(options, imageStyle, allowsPhotos) {
  const photoOptions =
    imageStyle === 'photo' && allowsPhotos
      ? options.filter(isPhotographed)
      : [];
  if (photoOptions.length >= MIN_OPTION_COUNT) {
    return { options: photoOptions, imageStyle };
  }
  return { options, imageStyle: resolveIllustrationStyle(options, imageStyle) };
}

function createPlay(
  level,
  { choiceCount, imageStyle, randomSeed, register = 'polite' },
) {
  /** Gives the same order in every turn of a run, so that tiles keep their positions. */
  const shuffleForRun = values => createRandom(randomSeed).shuffle(values);
  return {
    choiceCount,
    isInterruptible: Boolean(level.isInterruptible),
    createTurn({ itemIndex, selections, history }) {
      const turn = level.createTurn({
        itemIndex,
        selections,
        history,
        register,
        shuffleForRun,
        random: createRandom(randomSeed + itemIndex + 1),
        pickForItem: values => shuffleForRun(values)[itemIndex % values.length],
        rotateForItem(values) {
          const offset = (itemIndex * choiceCount) % values.length;
          const shuffled = shuffleForRun(values);
          return [...shuffled.slice(offset), ...shuffled.slice(0, offset)];
        },
      });
      const resolved = resolveOptions(
        turn.options,
        imageStyle,
        level.allowsPhotos,
      );
      // A photo is not a cut-out, so scenes use one only where the tile is a photo too.
      const cutOutStyle = imageStyle === 'photo' ? 'realistic' : imageStyle;
      return {
        ...turn,
        ...resolved,
        sceneImageStyle: level.allowsPhotos ? resolved.imageStyle : cutOutStyle,
      };
    },
  };
}

/** Describes the opening turn of each item in the shape that `generateItems` returns. */
function createItems(level, { random, ...settings }) {
  const play = createPlay(level, {
    ...settings,
    randomSeed: random.nextInteger(0, MAX_SEED),
  });
  return Array.from({ length: RUN_ITEM_COUNT }, (_, itemIndex) => {
    const state = createPlayState(play, itemIndex);
    return {
      key: String(itemIndex),
      imageStyle: state.turn.imageStyle,
      instruction: { text: state.text, cues: state.cues },
      helpCues: state.cues,
      answerText: null,
      sample: null,
      choices: listVisibleOptions(state),
      correctIndex: null,
      requiresAudio: false,
    };
  });
}

function defineOpenEndedActivity(kind, { guide, levels, ...definition }) {
  return {
    kind,
    isScored: false,
    level: 1,
    isPrintable: false,
    ...definition,
    guide: { ...guide, levels: levels.map(level => level.description) },
    levels,
    createPlay: settings => createPlay(levels[settings.level - 1], settings),
    createItems: context => createItems(levels[context.level - 1], context),
  };
}

export function defineExploreActivity(definition) {
  return defineOpenEndedActivity('explore', definition);
}

export function defineImitateActivity({ levels, ...definition }) {
  return defineOpenEndedActivity('imitate', {
    ...definition,
    levels: levels.map(({ description, models }) => ({
      description,
      allowsPhotos: true,
      createTurn: context => createImitationTurn(context.rotateForItem(models)),
    })),
  });
}
