export default {
  planTitle: '오늘 할 일',
  doneTitle: '다 했어요!',
  freePlayTitle: '자유 놀이 날',
  listen: '오늘 안내 듣기',
  progress: '도장 {{total}}개 중 {{done}}개',
  freePlayBoard: '자유 놀이',
  freePlayQuestion: '무엇을 하고 놀까요?',
  activityCounter: '개',
  spokenPlan: '오늘 할 일이 {{remaining}} 남았어요. 이번에는 {{title}}.',
  spokenDone: '오늘 할 일을 다 했어요. 참 잘했어요!',
  spokenFreePlay: '오늘은 자유 놀이 날이에요. 하고 싶은 놀이를 골라요.',
  areasTitle: '놀이 고르기',
};
