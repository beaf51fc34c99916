export default {
  title: '어른 확인',
  instruction: '어른만 들어갈 수 있어요. 답을 눌러 주세요.',
  wrongAnswer: '답이 달라요. 새 문제를 풀어 주세요.',
  answer: '입력한 답 {{answer}}',
  cooldownTitle: '{{count}}초 뒤에 다시 해 주세요',
  cooldownMessage: '세 번 연속으로 답이 달라서 잠시 잠겼어요.',
  backToChild: '아이 화면으로',
};
