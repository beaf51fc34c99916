/** Checks that return a description of each defect, so that one assertion can cover thousands of items. */
import { SOUNDS } from '../../../src/assets/sounds';
import {
  hasPhoto,
  hasPicture,
  isOriginalDrawing,
} from '../../../src/content/pictures';
import { listPictureIds } from '../../../src/content/visuals';

const BROKEN_TEXT_PATTERN = /undefined|null|NaN|[A-Za-z]|\s{2}/;

export const listChoicePictureIds = item =>
  item.choices.flatMap(choice => listPictureIds(choice.visual));
export const listItemPictureIds = item => [
  ...(item.sample ? listPictureIds(item.sample) : []),
  ...listChoicePictureIds(item),
];

const listCues = item => [...item.instruction.cues, ...item.helpCues];

export function findChoiceDefects(item, { choiceCount }) {
  const counts = {
    choices: item.choices.length,
    ids: new Set(item.choices.map(choice => choice.id)).size,
    visuals: new Set(item.choices.map(choice => JSON.stringify(choice.visual)))
      .size,
  };
  return Object.entries(counts)
    .filter(([, count]) => count !== choiceCount)
    .map(
      ([name, count]) => `${count} distinct ${name}, expected ${choiceCount}`,
    );
}

/** A distractor with the label of the answer would be a second correct choice. */
export function findAnswerDefects(item) {
  const answer = item.choices[item.correctIndex];
  if (!answer || !item.answerText) {
    return ['no answer'];
  }
  return item.choices
    .filter(choice => choice !== answer && choice.label === answer.label)
    .map(choice => `distractor ${choice.id} has the answer's label`);
}

export function findStyleDefects(item, { imageStyle, kind }) {
  const pictureIds = listChoicePictureIds(item);
  if (item.imageStyle === 'photo') {
    // A sample that the child compares with the choices must be a photo too.
    const comparedIds = ['match', 'recall'].includes(kind)
      ? listItemPictureIds(item)
      : pictureIds;
    return imageStyle === 'photo' && comparedIds.every(hasPhoto)
      ? []
      : ['photo style with an illustration'];
  }
  const isValid =
    item.imageStyle === 'drawing' ||
    (imageStyle !== 'drawing' && !pictureIds.some(isOriginalDrawing));
  return isValid ? [] : [`style ${item.imageStyle} for ${pictureIds}`];
}

export function findAssetDefects(item) {
  const soundIds = listCues(item)
    .flatMap(cue => [cue.sound, cue.backgroundSound])
    .filter(Boolean);
  return [
    ...listItemPictureIds(item)
      .filter(id => !hasPicture(id))
      .map(id => `missing picture ${id}`),
    ...soundIds.filter(id => !(id in SOUNDS)).map(id => `missing sound ${id}`),
  ];
}

/** Speech has no digits, because a voice would read them in the wrong numeral series. */
export function findTextDefects(item) {
  const speeches = listCues(item)
    .filter(cue => 'speech' in cue)
    .map(cue => cue.speech);
  const texts = [
    item.instruction.text,
    ...speeches,
    ...item.choices.map(choice => choice.label),
  ];
  return [
    ...texts
      .filter(text => !text || BROKEN_TEXT_PATTERN.test(text))
      .map(text => `broken text "${text}"`),
    ...speeches
      .filter(text => /\d/.test(text))
      .map(text => `digit in speech "${text}"`),
    ...(item.instruction.cues.length > 0 && item.helpCues.length > 0
      ? []
      : ['no cues']),
  ];
}
