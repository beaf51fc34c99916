export const SAFETY_CARDS = [
  ['lost', '길을 잃었어요', '길을 잃었어요. 도와주세요.'],
  ['hurt', '다쳤어요', '다쳤어요. 도와주세요.'],
  ['fire', '불이 났어요', '불이 났어요. 도와주세요.'],
  ['dont_touch', '만지지 마세요', '싫어요. 제 몸을 만지지 마세요.'],
  ['too_loud', '너무 시끄러워요', '너무 시끄러워요. 조용한 곳에 가고 싶어요.'],
  [
    'picture_talk',
    '그림으로 말해요',
    '저는 그림으로 말해요. 천천히 기다려 주세요.',
  ],
  // Emergency numbers are spelled out: text-to-speech reads "112" as 백십이.
  [
    'call_112',
    '112에 전화해 주세요',
    '경찰이 필요해요. 일일이에 전화해 주세요.',
  ],
  ['call_119', '119에 전화해 주세요', '위급해요. 일일구에 전화해 주세요.'],
].map(([id, label, spokenText]) => ({
  id,
  label,
  spokenText,
  pictureId: `safety_${id}`,
}));
