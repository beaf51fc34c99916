import { createPictureRef } from '../../domain/mediaRefs';

/** Common demands and rewards for a Now/Next pair, offered before the child's own items. */
export const PAIR_SUGGESTIONS = [
  ['공부하기', 'pencil'],
  ['정리하기', 'basket'],
  ['기다리기', 'hourglass'],
  ['화장실 가기', 'toilet'],
  ['놀기', 'teddy_bear'],
  ['간식', 'cookie'],
  ['영상 보기', 'television'],
  ['쉬기', 'couch'],
].map(([label, pictureId]) => ({
  label,
  imageRef: createPictureRef(pictureId),
}));
