import { createRandom } from '../../src/domain/random';

const drawIntegers = (seed, min, max) => {
  const random = createRandom(seed);
  return Array.from({ length: 200 }, () => random.nextInteger(min, max));
};

test('repeats its sequence for the same seed', () => {
  expect(drawIntegers(7, 0, 1000)).toEqual(drawIntegers(7, 0, 1000));
});

test('gives another sequence for another seed', () => {
  expect(drawIntegers(7, 0, 1000)).not.toEqual(drawIntegers(8, 0, 1000));
});

test('draws integers between both bounds inclusive', () => {
  expect([...new Set(drawIntegers(1, 2, 4))].sort()).toEqual([2, 3, 4]);
});

test('shuffles without changing its input', () => {
  const values = [1, 2, 3, 4, 5];

  const shuffled = createRandom(1).shuffle(values);

  expect([...shuffled].sort()).toEqual([1, 2, 3, 4, 5]);
  expect(values).toEqual([1, 2, 3, 4, 5]);
});

test('picks no more values than exist', () => {
  expect(createRandom(1).pickMany(['a', 'b'], 5).sort()).toEqual(['a', 'b']);
});

test('deals every value before it repeats one', () => {
  const dealt = createRandom(1).dealMany(['a', 'b', 'c'], 5);

  expect(dealt).toHaveLength(5);
  expect(dealt.slice(0, 3).sort()).toEqual(['a', 'b', 'c']);
});
