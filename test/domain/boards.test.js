import { splitBoard } from '../../src/domain/boards';

it('splitBoard puts the lower rows to the right of the upper rows', () => {
  const tiles = ['a1', 'a2', 'b1', 'b2', 'c1', 'c2', 'd1', 'd2'];
  expect(splitBoard(tiles, 2).join(' ')).toBe('a1 a2 c1 c2 b1 b2 d1 d2');
});
