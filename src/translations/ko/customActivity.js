export default {
  listTitle: '직접 만든 활동',
  listHint: '아이의 목표 낱말로 찾기 활동을 만들어요',
  create: '활동 만들기',
  editTitle: '활동 고치기',
  emptyTitle: '아이에게 꼭 맞는 활동을 만들어 보세요',
  emptyMessage:
    '낱말을 2개 이상 고르면 듣고 찾기나 같은 그림 찾기 활동이 돼요. 다른 활동처럼 과제로 낼 수 있어요.',
  summary: '{{kind}} · 낱말 {{count}}개\n{{students}}',
  name: '활동 이름',
  namePlaceholder: '예: 간식 낱말',
  nameHint: '아이의 오늘 화면에 보여요. 아이 이름은 적지 마세요.',
  kind: '활동 방법',
  kinds: { listen: '듣고 찾기', match: '같은 그림 찾기' },
  wordsHint: '선택지 수보다 낱말이 적으면 고른 낱말만 선택지로 나와요.',
  students: '받을 학생',
  removalWarning:
    '저장하면 {{students}}의 이 활동과 과제가 사라지고, 학습 분석에서도 빠져요.',
  guideText: '지도 메모 (선택)',
  guideTextHint: '가이드 모드에서 첫 안내로 나와요. 정답은 적지 마세요.',
  errors: {
    title: '활동 이름을 적어 주세요.',
    lexemeIds: '서로 다른 낱말을 {{min}}개부터 {{max}}개까지 골라 주세요.',
    studentIds: '학생을 한 명 이상 골라 주세요.',
  },
  invalid: '빠진 항목을 채워 주세요',
  saved: '활동을 저장했어요',
  delete: '활동 지우기',
  deleteMessage:
    '받은 학생 모두의 이 활동과 과제가 사라지고, 학습 분석에서도 빠져요.',
  deleted: '활동을 지웠어요',
};
