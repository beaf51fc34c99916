/**
 * Traditional melodies, one string per phrase. A digit is a degree of the C major scale (1-8),
 * and a dash holds the note before it for one more beat.
 */
export const SONGS = [
  {
    pictureId: 'star',
    title: '작은 별',
    backdropId: 'night',
    phrases: [
      '1155665-',
      '4433221-',
      '5544332-',
      '5544332-',
      '1155665-',
      '4433221-',
    ],
  },
  {
    pictureId: 'butterfly',
    title: '나비야',
    backdropId: 'meadow',
    phrases: ['533-422-', '1234555-', '5333422-', '1355333-'],
  },
  {
    pictureId: 'airplane',
    title: '비행기',
    backdropId: 'sky',
    phrases: ['3212333-', '222-333-', '3212333-', '22321-'],
  },
  {
    pictureId: 'bell',
    title: '징글벨',
    backdropId: 'snow',
    phrases: ['333-333-', '35123-', '4444433-', '55421-'],
  },
  {
    pictureId: 'bear',
    title: '기쁨의 노래',
    backdropId: 'meadow',
    phrases: ['33455432', '11233-22', '33455432', '11232-11'],
  },
];
