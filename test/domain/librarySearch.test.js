import {
  createPictureLibrary,
  createWordLibrary,
} from '../../src/content/library';
import { hasPicture } from '../../src/content/pictures';
import { listEntries, searchEntries } from '../../src/domain/librarySearch';
import { getPictureId } from '../../src/domain/mediaRefs';

const searchLabels = query =>
  searchEntries(listEntries(createWordLibrary()), query).map(
    ({ label }) => label,
  );

describe('searchEntries', () => {
  it.each([
    ['surrounding and inner spaces', ' 사 과 '],
    ['decomposed Hangul', '사과'.normalize('NFD')],
    ['a syllable that is still being typed', '삭'],
  ])('finds a word from a query with %s', (_, query) => {
    expect(searchLabels(query)).toContain('사과');
  });

  it('ranks an exact match first', () => {
    expect(searchLabels('물')[0]).toBe('물');
  });

  it('finds a conjugated word by its dictionary form', () => {
    expect(searchLabels('먹다')[0]).toBe('먹어요');
  });

  it('lists a word once although two subcategories have it', () => {
    expect(searchLabels('엄마')).toEqual(['엄마']);
  });

  it('treats pattern characters as text', () => {
    expect(searchLabels('.*(')).toEqual([]);
  });
});

describe('library', () => {
  it('omits the categories that a filter empties', () => {
    const categories = createWordLibrary(({ id }) => id === 'apple');
    expect(categories.map(({ id }) => id)).toEqual(['food']);
  });

  it('keeps a word searchable when a routine shares its picture', () => {
    const [entry] = searchEntries(listEntries(createPictureLibrary()), '나무');
    expect(entry).toMatchObject({ label: '나무', imageRef: 'picture:tree' });
  });

  it('offers only pictures that exist', () => {
    expect(
      listEntries(createPictureLibrary()).filter(
        ({ imageRef }) => !hasPicture(getPictureId(imageRef)),
      ),
    ).toEqual([]);
  });
});
