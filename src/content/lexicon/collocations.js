const CONTAINER_IDS = [
  'bag',
  'box',
  'basket',
  'refrigerator',
  'pencil_case',
  'trash_can',
  'washing_machine',
  'bowl',
  'cup',
  'pot',
  'body_mouth',
];
const WRITING_SURFACE_IDS = ['paper', 'notebook', 'blackboard'];
const SCREEN_IDS = ['tablet', 'smartphone', 'computer'];
const FURNITURE_IDS = ['bed', 'couch', 'chair', 'desk', 'dining_table'];
const OUTING_IDS = ['stroll', 'travel'];
const WASHING_IDS = ['water', 'soap', 'shampoo', 'sponge'];
const PATH_IDS = ['stairs', 'road', 'crosswalk'];

/**
 * Nouns whose particle with one verb differs from the general rules, as
 * `{verbId: {particle: nounIds}}`: 가방에 넣어요, 비누로 씻어요, 바람이 불어요.
 */
export const COLLOCATIONS = {
  verb_bathe: { '으로/로': WASHING_IDS, 에서: ['bathtub'] },
  verb_blow: { '이/가': ['wind'] },
  verb_clean: { '으로/로': ['broom', 'vacuum_cleaner'] },
  verb_climb: { '을/를': ['stairs', 'ladder'] },
  verb_descend: {
    '을/를': ['stairs', 'ladder', 'mountain'],
    '으로/로': ['location_below'],
  },
  verb_discard: { 에: ['trash_can'] },
  verb_draw: { 에: WRITING_SURFACE_IDS },
  verb_drink: { '으로/로': ['water_bottle', 'baby_bottle'] },
  verb_eat: { '으로/로': ['body_hand'], 에서: FURNITURE_IDS },
  verb_emerge: {
    에서: [
      'body_nose',
      'body_knee',
      'body_hand',
      'body_foot',
      'body_head',
      'body_ear',
      'body_mouth',
      'body_arm',
      'body_leg',
      'finger',
    ],
  },
  verb_exit: {
    '으로/로': ['door'],
    에서: ['bedroom', 'classroom', 'house', 'therapy_room'],
  },
  verb_fall: {
    에서: [...FURNITURE_IDS, 'bicycle', 'kick_scooter', 'slide', 'swing'],
  },
  verb_go: { '을/를': OUTING_IDS, 에: ['party', 'taekwondo'] },
  verb_listen: { '으로/로': ['headphones', ...SCREEN_IDS] },
  verb_look: { '을/를': ['sea', 'mountain', 'location_outside'] },
  verb_make: {
    '으로/로': ['block', 'clay', 'colored_paper', 'paper', 'sand'],
    '을/를': ['house'],
  },
  verb_open: { '으로/로': ['key'] },
  verb_paste: {
    에: [...WRITING_SURFACE_IDS, 'body_hand', 'body_knee', 'finger'],
  },
  verb_play: {
    에서: [
      'slide',
      'swing',
      'seesaw',
      'trampoline',
      'bathtub',
      ...FURNITURE_IDS,
    ],
  },
  verb_put_in: { 에: CONTAINER_IDS },
  verb_read: { 에서: FURNITURE_IDS },
  verb_run: { 에서: ['trampoline', ...FURNITURE_IDS] },
  verb_sleep: { '을/를': ['sleep'], '이랑/랑': ['teddy_bear'] },
  verb_study: { 에서: FURNITURE_IDS, '으로/로': SCREEN_IDS },
  verb_take_out: { 에서: CONTAINER_IDS },
  verb_walk: { '을/를': PATH_IDS },
  verb_wash: { '으로/로': WASHING_IDS },
  verb_wipe: {
    '으로/로': [
      'towel',
      'toilet_paper',
      'toothbrush',
      'toothpaste',
      ...WASHING_IDS,
    ],
  },
  verb_write: { 에: WRITING_SURFACE_IDS },
};
