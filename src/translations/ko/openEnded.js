export default {
  stop: '그만',
  otherOptions: '다른 그림',
  done: '했어요',
  liveModel: '직접 들려주기',
  liveModelPrompt: '어른이 말해 주세요: {{utterance}}',
  observations: {
    vocalized: '소리 냈어요',
    approximate: '비슷해요',
    accurate: '정확해요',
    listened: '듣기만 했어요',
  },
};
