export const SOURCES = [
  {
    setting: 'home',
    lexemeId: 'telephone',
    soundId: 'telephone',
    word: '따르릉',
  },
  {
    setting: 'home',
    lexemeId: 'faucet',
    soundId: 'running_water',
    word: '쏴아',
  },
  { setting: 'home', lexemeId: 'camera', soundId: 'camera', word: '찰칵' },
  {
    setting: 'home',
    lexemeId: 'baby',
    soundId: 'baby_crying',
    word: '응애응애',
  },
  {
    setting: 'home',
    lexemeId: 'computer',
    soundId: 'keyboard',
    word: '타닥타닥',
  },
  {
    setting: 'travel',
    lexemeId: 'car',
    soundId: 'car',
    word: '부릉부릉, 빵빵',
  },
  { setting: 'travel', lexemeId: 'train', soundId: 'train', word: '칙칙폭폭' },
  {
    setting: 'travel',
    lexemeId: 'airplane',
    soundId: 'airplane',
    word: '슈웅',
  },
  {
    setting: 'travel',
    lexemeId: 'helicopter',
    soundId: 'helicopter',
    word: '두두두두',
  },
  { setting: 'travel', lexemeId: 'ship', soundId: 'ship', word: '부우웅' },
  { setting: 'music', lexemeId: 'piano', soundId: 'piano', word: '딩동댕' },
  { setting: 'music', lexemeId: 'guitar', soundId: 'guitar', word: '디리링' },
  { setting: 'music', lexemeId: 'violin', soundId: 'violin', word: '지잉지잉' },
  { setting: 'music', lexemeId: 'drum', soundId: 'drum', word: '둥둥' },
  { setting: 'music', lexemeId: 'maracas', soundId: 'maracas', word: '착착착' },
];

export const LOCATIONS = {
  sea: '바다',
  road: '찻길',
  train_station: '기차역',
  cloud: '하늘',
  mountain: '산',
  bathtub: '욕실',
  bed: '침실',
};

/** `alsoPlausible` lists the other locations where the sound could be heard. They are never distractors. */
export const LOCATED_SOUNDS = [
  {
    soundId: 'waves',
    name: '파도',
    location: 'sea',
    alsoPlausible: ['bathtub'],
  },
  {
    soundId: 'ship',
    name: '배',
    location: 'sea',
    alsoPlausible: ['train_station'],
  },
  { soundId: 'car', name: '자동차', location: 'road', alsoPlausible: [] },
  {
    soundId: 'motorcycle',
    name: '오토바이',
    location: 'road',
    alsoPlausible: [],
  },
  {
    soundId: 'bus',
    name: '버스',
    location: 'road',
    alsoPlausible: ['train_station'],
  },
  {
    soundId: 'train',
    name: '기차',
    location: 'train_station',
    alsoPlausible: ['road'],
  },
  { soundId: 'airplane', name: '비행기', location: 'cloud', alsoPlausible: [] },
  {
    soundId: 'helicopter',
    name: '헬리콥터',
    location: 'cloud',
    alsoPlausible: ['mountain'],
  },
  {
    soundId: 'forest_birds',
    name: '산새',
    location: 'mountain',
    alsoPlausible: ['cloud', 'sea'],
  },
  {
    soundId: 'running_water',
    name: '수돗물',
    location: 'bathtub',
    alsoPlausible: ['sea', 'mountain'],
  },
];

/** Responses that share a setting could follow each other's sound. */
export const RESPONSES = [
  {
    setting: 'social',
    soundId: 'telephone',
    name: '전화',
    pictureId: 'verb_call',
    caption: '전화를 받아요',
  },
  {
    setting: 'social',
    soundId: 'piano',
    name: '피아노',
    pictureId: 'verb_sing',
    caption: '노래를 불러요',
  },
  {
    setting: 'social',
    soundId: 'applause',
    name: '박수',
    pictureId: 'verb_clap',
    caption: '같이 박수를 쳐요',
  },
  {
    setting: 'social',
    soundId: 'camera',
    name: '카메라',
    pictureId: 'verb_laugh',
    caption: '활짝 웃어요',
  },
  {
    setting: 'social',
    soundId: 'baby_crying',
    name: '아기 우는',
    pictureId: 'baby_bottle',
    caption: '우유를 줘요',
  },
  {
    setting: 'water',
    soundId: 'running_water',
    name: '수돗물',
    pictureId: 'verb_wash',
    caption: '손을 씻어요',
  },
  {
    setting: 'water',
    soundId: 'rain',
    name: '비 오는',
    pictureId: 'umbrella',
    caption: '우산을 써요',
  },
  {
    setting: 'water',
    soundId: 'cough',
    name: '기침',
    pictureId: 'mask',
    caption: '마스크를 써요',
  },
  {
    setting: 'social',
    soundId: 'rooster',
    name: '아침에 닭이 우는',
    pictureId: 'verb_wake_up',
    caption: '일어나요',
  },
  {
    setting: 'chores',
    soundId: 'vacuum_cleaner',
    name: '청소기',
    pictureId: 'verb_clean',
    caption: '청소를 해요',
  },
];
