/**
 * `title` is what a child hears and `adultTitle` is the curriculum term.
 * `tint` names an entry of the theme's `tints` and `pageTints`.
 */
export const AREAS = [
  {
    id: 'visual',
    title: '보고 찾기',
    adultTitle: '시지각',
    pictureId: 'eyes',
    tint: 'blue',
  },
  {
    id: 'number',
    title: '수 놀이',
    adultTitle: '수 개념',
    pictureId: 'numbers',
    tint: 'yellow',
  },
  {
    id: 'auditory',
    title: '듣고 찾기',
    adultTitle: '청지각',
    pictureId: 'ear',
    tint: 'purple',
  },
  {
    id: 'language',
    title: '낱말 놀이',
    adultTitle: '언어',
    pictureId: 'open_book',
    tint: 'green',
  },
  {
    id: 'aac',
    title: '마음 전하기',
    adultTitle: '의사소통',
    pictureId: 'talk',
    tint: 'orange',
  },
  {
    id: 'speech',
    title: '말소리 놀이터',
    adultTitle: '말소리',
    pictureId: 'microphone',
    tint: 'red',
  },
  {
    id: 'daily',
    title: '스스로 해요',
    adultTitle: '일상생활',
    pictureId: 'toothbrush',
    tint: 'teal',
  },
  {
    id: 'sensory',
    title: '느끼고 표현해요',
    adultTitle: '감각·표현',
    pictureId: 'palette',
    tint: 'indigo',
  },
];

export function getArea(areaId) {
  return AREAS.find(area => area.id === areaId);
}
