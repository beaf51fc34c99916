/** What the child can ask for, with the sound and motion that each thing arrives with. */
export const ITEMS = {
  ball: { soundId: 'boing', motion: 'bounce' },
  car: { soundId: 'car', motion: 'travel' },
  dog: { soundId: 'dog', motion: 'bounce' },
  guitar: { soundId: 'guitar', motion: 'sway' },
  airplane: { soundId: 'airplane', motion: 'travel' },
  cat: { soundId: 'cat', motion: 'sway' },
  balloon: { soundId: 'whoosh', motion: 'float' },
  cookie: { soundId: 'pop', motion: 'pulse' },
  drum: { soundId: 'drum', motion: 'bounce' },
  ice_cream: { soundId: 'sparkle', motion: 'pulse' },
};
export const ACTIONS = {
  verb_jump: { soundId: 'boing', motion: 'bounce' },
  verb_dance: { soundId: 'maracas', motion: 'sway' },
  verb_swim: { soundId: 'whoosh', motion: 'float', backdropId: 'sea' },
  verb_run: { soundId: 'footsteps', motion: 'bounce' },
  verb_draw: { soundId: 'sparkle', motion: 'pulse' },
  verb_play: { soundId: 'laugh', motion: 'bounce' },
};
export const ATTRIBUTES = [
  ['adjective_big', '큰', { size: 92 }],
  ['adjective_small', '작은', { size: 24 }],
  ['adjective_fast', '빠른', { size: 50, motion: 'travel', tempo: 2.5 }],
  ['adjective_slow', '느린', { size: 50, motion: 'travel', tempo: 0.45 }],
  ['adjective_many', '많은', { count: 8 }],
];
export const VEHICLE_IDS = ['car', 'train', 'airplane', 'bus', 'ship', 'truck'];
export const GIVER_IDS = [
  'person_mother',
  'person_father',
  'person_teacher',
  'person_grandmother',
  'person_grandfather',
];
/** The mascot's answer to each message about an item. Only `give` hands the item over. */
export const REPLIES = {
  give: '여기 있어',
  dislike: '싫구나. 치울게',
  wait: '그래, 기다릴게',
  different: '그래, 다른 걸 골라 보자',
  finished: '그래, 정리할게',
};
