import { getLexeme } from '../lexicon';
import {
  createPictureSprite,
  createSparkleSprites,
  createSprite,
  listMouthPictureIds,
} from '../play';
import { createPairVisual, createPictureVisual } from '../visuals';
import { createOption } from './options';

const MODEL_PAUSE_MS = 700;
const LEFT_POSITION = { x: 36, y: 54, size: 56 };
const MOUTH_POSITION = { id: 'mouth', x: 110, y: 50, size: 90 };

/**
 * A model is a lexeme id, or `{utterance, pictureId}` with optional `soundId`, `motion`,
 * `isSustained` and `showsMouth` (the tile leads with the mouth shape).
 */
function createModelOption(model) {
  const { utterance, pictureId, ...details } =
    typeof model === 'string'
      ? { utterance: getLexeme(model).lemma, pictureId: model }
      : model;
  const mouthPictureIds = listMouthPictureIds(utterance);
  const visual = details.showsMouth
    ? createPairVisual(mouthPictureIds[0], pictureId)
    : createPictureVisual(pictureId);
  return {
    ...createOption(utterance, utterance, visual),
    ...details,
    pictureId,
    mouthPictureIds,
  };
}

function createMouthSprite({ mouthPictureIds }, options) {
  const frames = mouthPictureIds.map(pictureId =>
    createPictureVisual(pictureId),
  );
  return createSprite(frames[0], { ...MOUTH_POSITION, frames, ...options });
}

function createModelSegment(option, isSlow) {
  const { label, pictureId, isSustained } = option;
  return {
    text: label,
    cues: [
      { speech: label, isSlow: isSlow || isSustained, isModel: true },
      { pauseMs: MODEL_PAUSE_MS },
    ],
    scene: {
      sprites: [
        createPictureSprite(pictureId, { id: 'subject', ...LEFT_POSITION }),
        createMouthSprite(option, { tempo: isSlow ? 0.7 : 1 }),
      ],
    },
  };
}

function createChildSegment(option) {
  return {
    isChildTurn: true,
    text: `네 차례! ${option.label}`,
    cues: [{ speech: '네 차례' }],
    scene: {
      sprites: [
        createPictureSprite(option.pictureId, {
          id: 'subject',
          x: 16,
          y: 16,
          size: 24,
        }),
        createPictureSprite('core_my_turn', {
          ...LEFT_POSITION,
          y: 64,
          size: 62,
        }),
        createMouthSprite(option, { tempo: 0.6, repeatsFrames: true }),
      ],
    },
  };
}

/** The closing words describe the shared attempt. The app cannot hear, so it never judges the sound. */
function createClosingSegment({
  pictureId,
  soundId = 'sparkle',
  motion = 'bounce',
}) {
  return {
    text: '같이 해 봤어요',
    cues: [
      { sound: soundId },
      { speech: '같이 해 봤어요' },
      { pauseMs: MODEL_PAUSE_MS },
    ],
    scene: {
      sprites: [
        createPictureSprite(pictureId, { id: 'subject', y: 56, motion }),
        ...createSparkleSprites(),
      ],
    },
  };
}

/** The child picks a tile, hears its model twice, takes a turn, and sees the picture come alive. */
export function createImitationTurn(models) {
  return {
    text: '무엇을 따라 해 볼까요?',
    scene: {
      backdropId: 'meadow',
      sprites: [
        createPictureSprite('mascot', {
          x: 56,
          y: 62,
          size: 62,
          motion: 'sway',
        }),
        createPictureSprite('talk', {
          x: 112,
          y: 38,
          size: 48,
          motion: 'float',
        }),
      ],
    },
    options: models.map(createModelOption),
    respond: option => ({
      segments: [
        createModelSegment(option, true),
        createModelSegment(option, false),
        createChildSegment(option),
        createClosingSegment(option),
      ],
    }),
  };
}
