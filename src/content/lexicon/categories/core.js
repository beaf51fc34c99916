import { defineWords } from '../words';

const SELF_FORMS = {
  polite: { plain: '저', topic: '저는', subject: '제가', possessive: '제' },
  casual: { plain: '나', topic: '나는', subject: '내가', possessive: '내' },
};
const LISTENER_FORMS = {
  plain: '너',
  topic: '너는',
  subject: '네가',
  possessive: '네',
};
const WHO_FORMS = {
  plain: '누구',
  topic: '누가',
  subject: '누가',
  possessive: '누구',
};

function createPhraseRow(id, polite, casual = polite) {
  return [id, polite, { displayForms: { polite, casual } }];
}

export default {
  id: 'core',
  label: '기본 말',
  pictureId: 'core_me',
  frequentIds: [
    'core_me',
    'core_this',
    'core_want',
    'verb_give',
    'core_more',
    'core_not',
    'core_stop',
    'person_mother',
    'person_teacher',
    'core_together',
    'core_what',
    'core_where',
  ],
  subcategories: [
    {
      id: 'pronoun',
      label: '나, 이거',
      pictureId: 'core_this',
      words: defineWords({ partOfSpeech: 'pronoun' }, [
        [
          'core_me',
          '나',
          { wordClass: 'person', isSpeaker: true, pronounForms: SELF_FORMS },
        ],
        [
          'core_you',
          '너',
          {
            wordClass: 'person',
            pronounForms: { polite: LISTENER_FORMS, casual: LISTENER_FORMS },
          },
        ],
        ['core_we', '우리', { wordClass: 'person', omitsParticle: true }],
        ['core_this', '이거', { wordClass: 'thing', omitsParticle: true }],
        ['core_that', '저거', { wordClass: 'thing', omitsParticle: true }],
        ['core_here', '여기', { wordClass: 'location' }],
      ]),
    },
    {
      id: 'adverb',
      label: '더, 안',
      pictureId: 'core_more',
      words: defineWords({ partOfSpeech: 'adverb' }, [
        ['core_more', '더'],
        ['core_not', '안', { negation: 'plain' }],
        ['core_cannot', '못', { negation: 'inability' }],
        ['core_stop', '그만'],
        ['core_again', '또'],
        ['core_together', '같이', { isComitative: true }],
        ['core_alone', '혼자'],
        ['core_very', '너무'],
        ['core_little', '조금'],
        ['core_finished', '다'],
        ['quickly', '빨리'],
        ['slowly', '천천히'],
      ]),
    },
    {
      id: 'question',
      label: '물어봐요',
      pictureId: 'core_what',
      words: [
        ...defineWords({ partOfSpeech: 'pronoun', isInterrogative: true }, [
          ['core_what', '뭐', { wordClass: 'thing', omitsParticle: true }],
          ['core_where', '어디', { wordClass: 'location' }],
          [
            'core_who',
            '누구',
            {
              wordClass: 'person',
              pronounForms: { polite: WHO_FORMS, casual: WHO_FORMS },
            },
          ],
          ['core_when', '언제'],
        ]),
        ...defineWords({ partOfSpeech: 'adverb', isInterrogative: true }, [
          ['core_why', '왜'],
          ['core_how', '어떻게'],
        ]),
      ],
    },
    {
      id: 'time',
      label: '언제',
      pictureId: 'core_today',
      words: defineWords({ partOfSpeech: 'adverb' }, [
        ['core_now', '지금'],
        ['core_later', '나중에'],
        ['core_today', '오늘'],
        ['core_yesterday', '어제', { tense: 'past' }],
        ['core_tomorrow', '내일', { tense: 'future' }],
        ['morning', '아침에'],
        ['evening', '저녁에'],
        ['night', '밤에'],
      ]),
    },
    {
      id: 'numeral',
      label: '수',
      pictureId: 'numbers',
      words: defineWords(
        { partOfSpeech: 'numeral' },
        [
          '하나',
          '둘',
          '셋',
          '넷',
          '다섯',
          '여섯',
          '일곱',
          '여덟',
          '아홉',
          '열',
        ].map((lemma, index) => [
          `number_${index + 1}`,
          lemma,
          { value: index + 1 },
        ]),
      ),
    },
    {
      id: 'social_phrase',
      label: '인사와 대답',
      pictureId: 'waving_hand',
      words: defineWords({ partOfSpeech: 'phrase' }, [
        createPhraseRow('core_yes', '네', '응'),
        createPhraseRow('core_no', '아니요', '아니'),
        createPhraseRow('waving_hand', '안녕하세요', '안녕'),
        createPhraseRow('core_help', '도와주세요', '도와줘'),
        createPhraseRow('core_my_turn', '제 차례예요', '내 차례야'),
        createPhraseRow('core_your_turn', '이제 하세요', '네 차례야'),
        createPhraseRow('core_wait', '잠깐만요', '잠깐만'),
        createPhraseRow('core_different', '다른 거요', '다른 거'),
      ]),
    },
  ],
};
