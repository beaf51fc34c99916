import { hasPicture } from '../../src/content/pictures';
import {
  QUICK_TALK_COLUMN_COUNT,
  QUICK_TALK_TILES,
} from '../../src/content/quickTalk';

it('fills six rows', () => {
  expect(QUICK_TALK_TILES).toHaveLength(QUICK_TALK_COLUMN_COUNT * 6);
});

it('puts the urgent messages in the first row', () => {
  const firstRow = QUICK_TALK_TILES.slice(0, QUICK_TALK_COLUMN_COUNT);
  expect(firstRow.map(({ polite }) => polite)).toEqual([
    '도와주세요',
    '그만',
    '화장실',
    '아파요',
  ]);
});

it('does not let an adult hide an urgent message or the refusal', () => {
  const fixedTiles = QUICK_TALK_TILES.filter(({ canHide }) => !canHide);
  expect(fixedTiles.map(({ polite }) => polite)).toEqual([
    '도와주세요',
    '그만',
    '화장실',
    '아파요',
    '싫어요',
  ]);
});

it('gives each tile a picture of its own', () => {
  const pictureIds = QUICK_TALK_TILES.map(({ pictureId }) => pictureId);
  expect(new Set(pictureIds.filter(hasPicture)).size).toBe(
    QUICK_TALK_TILES.length,
  );
});
