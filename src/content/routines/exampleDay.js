/** The schedule that a new child starts with. */
export const EXAMPLE_DAY = [
  ['wake_up', '일어나기', 'verb_wake_up'],
  ['breakfast', '아침 먹기', 'rice'],
  ['toothbrushing', '이 닦기', 'toothbrush'],
  ['dressing', '옷 입기', 't_shirt'],
  ['school', '학교 가기', 'bus'],
  ['lunch', '점심 먹기', 'lunch_box'],
  ['playground', '놀이터', 'slide'],
  ['handwashing', '손 씻기', 'soap'],
  ['dinner', '저녁 먹기', 'curry'],
  ['bath', '목욕하기', 'bathtub'],
  ['reading', '책 읽기', 'open_book'],
  ['sleep', '잠자기', 'bed'],
].map(([id, label, pictureId]) => ({ id, label, pictureId }));
