import { SOUNDS } from '../../../src/assets/sounds';
import { ACTIVITIES, getActivity } from '../../../src/content/activities';
import { hasPicture } from '../../../src/content/pictures';
import { BACKDROPS, listMouthPictureIds } from '../../../src/content/play';
import { listPictureIds } from '../../../src/content/visuals';
import {
  createPlayState,
  listVisibleOptions,
  reducePlay,
} from '../../../src/domain/play';
import { createRandom } from '../../../src/domain/random';

const LEVELS = [1, 2, 3, 4, 5];
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const PLAYED_ITEM_COUNT = 12;

const OPEN_ENDED_LEVELS = ACTIVITIES.filter(
  activity => !activity.isScored,
).flatMap(({ id }) => LEVELS.map(level => [id, level]));

function createPlay(activityId, settings) {
  return getActivity(activityId).createPlay({
    level: 1,
    choiceCount: 5,
    imageStyle: 'realistic',
    randomSeed: 1,
    ...settings,
  });
}

/** Returns the states from the selection of the option with `label` to the start of the next turn. */
function playOption(play, state, label) {
  const index = listVisibleOptions(state).findIndex(
    option => option.label === label,
  );
  const states = [reducePlay(play, state, { type: 'select', index })];
  while (states.at(-1).response) {
    states.push(reducePlay(play, states.at(-1), { type: 'finishSegment' }));
  }
  return states;
}

function playOptions(play, labels) {
  return labels.reduce(
    (states, label) => playOption(play, states.at(-1), label),
    [createPlayState(play)],
  );
}

/** Returns every state of a run with random selections. Settings vary with `seed`. */
function playRandomRun(activityId, level, seed) {
  const random = createRandom(seed);
  const play = createPlay(activityId, {
    level,
    randomSeed: seed,
    choiceCount: 2 + (seed % 4),
    imageStyle: ['photo', 'realistic', 'drawing'][seed % 3],
    register: seed > 4 ? 'casual' : 'polite',
  });
  const states = [createPlayState(play)];
  while (states.at(-1).completedItemCount < PLAYED_ITEM_COUNT) {
    const state = reducePlay(play, states.at(-1), { type: 'showNextPage' });
    states.push(
      ...playOption(
        play,
        state,
        random.pickOne(listVisibleOptions(state)).label,
      ),
    );
  }
  return states;
}

function listProblems({ text, cues, scene, turn, response }) {
  const visuals = [...turn.options, ...scene.sprites].flatMap(
    ({ visual, frames = [] }) => [visual, ...frames],
  );
  const soundIds = [
    ...(cues ?? []).map(cue => cue.sound),
    ...(response?.segments ?? []).map(segment => segment.ambientSoundId),
  ];
  const texts = [
    text,
    ...turn.options.map(option => option.label),
    ...(cues ?? []).flatMap(cue => cue.speech ?? []),
  ];
  const countUnique = entries => new Set(entries.map(entry => entry.id)).size;
  return [
    ...visuals
      .flatMap(listPictureIds)
      .filter(id => !hasPicture(id))
      .map(id => `missing picture ${id}`),
    ...soundIds
      .filter(id => id && !SOUNDS[id])
      .map(id => `missing sound ${id}`),
    ...texts
      .filter(value => !/^[가-힣 .,!?]+$/.test(value))
      .map(value => `invalid text ${value}`),
    ...(BACKDROPS[scene.backdropId]
      ? []
      : [`missing backdrop ${scene.backdropId}`]),
    ...(countUnique(turn.options) >= 5
      ? []
      : [`fewer than 5 distinct options in ${turn.text}`]),
    ...(countUnique(scene.sprites) === scene.sprites.length
      ? []
      : [`repeated sprite id in ${text}`]),
  ];
}

describe('open-ended activities', () => {
  it.each(OPEN_ENDED_LEVELS)(
    '%s level %i plays past five items with complete content',
    (activityId, level) => {
      const states = SEEDS.flatMap(seed =>
        playRandomRun(activityId, level, seed),
      );

      expect([...new Set(states.flatMap(listProblems))]).toEqual([]);
    },
  );
});

describe('imitation', () => {
  it('models twice, gives the child a turn and closes without a judgement', () => {
    const play = createPlay('speech-vowel', { choiceCount: 6 });

    const states = playOptions(play, ['아']);

    expect(states.map(state => state.text)).toEqual([
      '아',
      '아',
      '네 차례! 아',
      '같이 해 봤어요',
      '무엇을 따라 해 볼까요?',
    ]);
  });

  it.each([
    ['아', ['mouth_a']],
    ['엄마', ['mouth_eo', 'mouth_closed', 'mouth_closed', 'mouth_a']],
    ['와', ['mouth_o', 'mouth_a']],
    ['이, 소', ['mouth_i', 'mouth_teeth', 'mouth_o']],
  ])('shows the mouth shapes of %s in order', (utterance, expected) => {
    expect(listMouthPictureIds(utterance)).toEqual(expected);
  });
});

describe('aac-more-stop', () => {
  it.each(LEVELS)('stops the motion at once on 그만 at level %i', level => {
    const play = createPlay('aac-more-stop', { level });
    const moving = reducePlay(play, createPlayState(play), {
      type: 'select',
      index: 0,
    });

    const [stopped] = playOption(play, moving, '그만');

    expect([moving.scene.isMoving, stopped.scene.isMoving]).toEqual([
      true,
      false,
    ]);
  });
});

describe('aac-request', () => {
  it('speaks a request to a person as one sentence', () => {
    const play = createPlay('aac-request', { level: 5, choiceCount: 10 });

    const [request] = playOptions(play, ['엄마', '풍선']);

    expect(request.text).toBe('엄마, 풍선 주세요.');
  });
});

describe('sensory-music', () => {
  it('continues a song with its next phrase', () => {
    const play = createPlay('sensory-music', { level: 3 });

    const [phrase] = playOptions(play, ['작은 별', '나비야', '작은 별']);

    expect(phrase.cues.flatMap(cue => cue.sound ?? []).join(' ')).toBe(
      'note_4 note_4 note_3 note_3 note_2 note_2 note_1',
    );
  });

  it("replays the child's tune after its fourth note", () => {
    const play = createPlay('sensory-music', { level: 5 });

    const [, replay] = playOptions(play, ['도', '솔', '미', '라']);

    expect(replay.cues.flatMap(cue => cue.sound ?? []).join(' ')).toBe(
      'note_1 note_5 note_3 note_6 sparkle',
    );
  });
});

describe('sensory-stamp-art', () => {
  it('keeps every mark on the paper', () => {
    const play = createPlay('sensory-stamp-art', { choiceCount: 7 });

    const states = playOptions(play, ['빨간색', '파란색', '빨간색']);

    expect(states.at(-1).scene.sprites).toHaveLength(3);
  });
});
