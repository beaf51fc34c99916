export const TIMER_PRESETS = [
  ['waiting', '기다리기', 1, 'hourglass', 'yellow'],
  ['toothbrushing', '이 닦기', 3, 'toothbrush', 'blue'],
  ['tidying', '정리하기', 5, 'basket', 'green'],
  ['playing', '놀기', 10, 'teddy_bear', 'orange'],
  ['watching', '영상 보기', 15, 'television', 'purple'],
  ['eating', '밥 먹기', 30, 'rice', 'red'],
].map(([id, label, minutes, pictureId, tint]) => ({
  id,
  label,
  minutes,
  pictureId,
  tint,
}));
