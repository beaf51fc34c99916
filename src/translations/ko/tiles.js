export default {
  title: '낱말 카드',
  add: '낱말 추가',
  tabs: { quick: '빠른 말', words: '낱말', sentences: '문장' },
  quickHint:
    '카드를 누르면 고칠 수 있어요. 아이가 손으로 기억하도록 자리는 바뀌지 않아요.',
  hiddenLabel: '{{label}}, 숨김',
  personal: {
    label: '내 낱말',
    added: '추가한 낱말',
    edited: '고치거나 숨긴 낱말',
  },
  sentences: {
    empty: '저장한 문장이 없어요',
    emptyMessage: '아이가 문장을 만들고 별을 누르면 여기에 모여요.',
    delete: '{{text}} 지우기',
    deleteMessage: '‘{{text}}’ 문장이 모든 기기에서 지워지고 되돌릴 수 없어요.',
  },
  wordClasses: {
    thing: { label: '사물 이름', hint: '‘젤리를 먹어요’처럼 말해요.' },
    person: {
      label: '사람 이름',
      hint: '‘이모가 와요’, ‘이모랑 놀아요’처럼 말해요.',
    },
    location: {
      label: '장소 이름',
      hint: '‘수영장에 가요’, ‘수영장에서 놀아요’처럼 말해요.',
    },
    tool: { label: '도구 이름', hint: '‘색연필로 그려요’처럼 말해요.' },
    phrase: {
      label: '통째로 말하기',
      hint: '‘한 번 더 해 주세요’처럼 적은 그대로 말해요.',
    },
  },
  editor: {
    title: '카드 고치기',
    word: '낱말',
    hints: {
      quick: '아이가 누르면 적은 그대로 말해요.',
      word: '문장에 맞게 바뀌는 낱말이라 글자는 고칠 수 없어요.',
      custom: '아이가 자주 말하고 싶어 하는 것을 적어 주세요.',
    },
    wordClass: '어떤 말인가요?',
    category: '어디에 넣을까요?',
    required: {
      word: '낱말을 적어 주세요.',
      imageRef: '아이가 알아볼 그림을 골라 주세요.',
    },
    incomplete: '낱말과 그림이 있어야 저장할 수 있어요.',
    hide: '아이 화면에서 숨기기',
    hideHint: '빈칸으로 남아서 다른 카드의 자리는 그대로예요.',
    cannotHide: '숨길 수 없는 카드예요',
    cannotHideHint: '급할 때 꼭 필요한 말이라 언제나 보여요.',
    reset: '처음대로 되돌리기',
    resetHint: '저장하면 원래의 낱말, 그림, 음성으로 돌아가요.',
    saved: '카드를 저장했어요',
    delete: '낱말 지우기',
    deleteMessage: '‘{{word}}’ 카드가 모든 기기에서 지워지고 되돌릴 수 없어요.',
  },
};
