import { getPictureSource, hasPicture } from '../../src/content/pictures';

jest.mock('../../src/assets/pictures', () => ({
  PHOTO_LOADERS: { dog: () => 'photo/dog' },
  REALISTIC_LOADERS: {
    dog: () => 'realistic/dog',
    apple: () => 'realistic/apple',
  },
  DRAWING_LOADERS: { dog: () => 'drawing/dog', apple: () => 'drawing/apple' },
  ORIGINAL_LOADERS: { kimchi: () => 'original/kimchi' },
}));

it.each([
  ['dog', 'photo', 'photo/dog'],
  ['dog', 'drawing', 'drawing/dog'],
  ['apple', 'photo', 'realistic/apple'],
  ['kimchi', 'photo', 'original/kimchi'],
  ['kimchi', 'realistic', 'original/kimchi'],
  ['kimchi', 'drawing', 'original/kimchi'],
])('resolves %s in the %s style to %s', (pictureId, imageStyle, expected) => {
  expect(getPictureSource(pictureId, imageStyle)).toBe(expected);
});

it('returns null for an unknown picture id', () => {
  expect(getPictureSource('unicorn', 'realistic')).toBeNull();
});

it('does not take an inherited property name for a picture id', () => {
  expect(hasPicture('constructor')).toBe(false);
});
