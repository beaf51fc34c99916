export const QUICK_TALK_COLUMN_COUNT = 4;

const ALWAYS_VISIBLE = { canHide: false };

/**
 * Rows of `[id, polite, casual, pictureId, properties?]`. Urgent messages come first because
 * row-column scanning reaches them first. A child learns these positions, so they never change.
 */
const ROWS = {
  urgent: [
    ['help', '도와주세요', '도와줘', 'core_help', ALWAYS_VISIBLE],
    ['stop', '그만', '그만', 'core_stop', ALWAYS_VISIBLE],
    ['toilet', '화장실', '화장실', 'toilet', ALWAYS_VISIBLE],
    ['hurt', '아파요', '아파', 'adjective_painful', ALWAYS_VISIBLE],
  ],
  answers: [
    ['yes', '네', '응', 'core_yes'],
    ['no', '아니요', '아니', 'core_no'],
    ['like', '좋아요', '좋아', 'adjective_good'],
    ['dislike', '싫어요', '싫어', 'adjective_disliked', ALWAYS_VISIBLE],
  ],
  control: [
    ['give', '주세요', '줘', 'core_give'],
    ['more', '더', '더', 'core_more'],
    ['finished', '다 했어요', '다 했어', 'core_finished'],
    ['rest', '쉬고 싶어요', '쉬고 싶어', 'core_rest'],
  ],
  core: [
    ['me', '저요', '나', 'core_me'],
    ['this', '이거', '이거', 'core_this'],
    ['go', '가요', '가자', 'verb_go'],
    ['look', '보세요', '봐', 'verb_look'],
  ],
  needs: [
    ['water', '물', '물', 'water'],
    ['eat', '먹고 싶어요', '먹고 싶어', 'verb_eat'],
    ['what', '뭐예요?', '뭐야?', 'core_what'],
    ['not_know', '몰라요', '몰라', 'verb_not_know'],
  ],
  social: [
    ['hello', '안녕하세요', '안녕', 'verb_greet'],
    ['thanks', '고맙습니다', '고마워', 'adjective_thankful'],
    ['wait', '기다려 주세요', '기다려 줘', 'core_wait'],
    ['different', '다른 거', '다른 거', 'core_different'],
  ],
};

/** The 24 tiles in reading order: `{id, rowId, polite, casual, pictureId, canHide}`. */
export const QUICK_TALK_TILES = Object.entries(ROWS).flatMap(([rowId, tiles]) =>
  tiles.map(([id, polite, casual, pictureId, properties]) => ({
    id,
    rowId,
    polite,
    casual,
    pictureId,
    canHide: true,
    ...properties,
  })),
);

/** Each row's theme tint, by `rowId`. */
export const QUICK_TALK_ROW_TINTS = {
  urgent: 'red',
  answers: 'blue',
  control: 'green',
  core: 'yellow',
  needs: 'orange',
  social: 'purple',
};
