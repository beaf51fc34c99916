import artwork from './artwork.json';
import notices from './notices.json';
import photos from './photos.json';
import sounds from './sounds.json';

const createFileEntry = credit => ({ id: credit.file, ...credit });

/** `[{id, title, entries: [{id, name, author, license, url?}]}]` */
export const CREDIT_SECTIONS = [
  { id: 'artwork', title: '그림과 글꼴', entries: artwork },
  { id: 'photos', title: '사진', entries: photos.map(createFileEntry) },
  { id: 'sounds', title: '소리', entries: sounds.map(createFileEntry) },
];

/** The licence texts that must ship with the app: `[{id, title, text}]`. */
export const LICENSE_NOTICES = notices;
