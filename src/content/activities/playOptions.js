import { getLexeme } from '../lexicon';
import { createPictureVisual } from '../visuals';
import { createOption } from './options';

/** An option that shows one picture. `details` carries what the activity's response needs. */
export function createPictureOption(pictureId, label, details) {
  return {
    ...createOption(pictureId, label, createPictureVisual(pictureId)),
    pictureId,
    ...details,
  };
}

export function createWordOption(lexemeId, details) {
  return createPictureOption(lexemeId, getLexeme(lexemeId).lemma, details);
}

/** Builds word options from an object that maps each lexeme id to its `details`. */
export function createWordOptions(detailsById) {
  return Object.entries(detailsById).map(([lexemeId, details]) =>
    createWordOption(lexemeId, details),
  );
}

/** A response of one segment that completes the item. */
export function createResponse(segment) {
  return { segments: [segment] };
}

/** A response that names `option` and leads to another turn of the same item. */
export function createFollowUp(option, scene) {
  return { segments: [{ text: option.label, scene }], hasFollowUp: true };
}
