/** Each id is also a key of `BREAK_SCENES`. */
export const BREAKS = [
  ['breathing', '숨 쉬기', 'break_breathe_in', '천천히 숨을 쉬어요.'],
  ['bubbles', '비눗방울', 'bubbles', '비눗방울이 둥실둥실 떠올라요.'],
  ['rain', '빗소리', 'umbrella', '비가 와요. 빗소리를 들어요.'],
  ['waves', '파도', 'waves', '파도가 와요. 파도 소리를 들어요.'],
  ['stretching', '쭉쭉 펴기', 'break_stretch_up', '몸을 쭉쭉 펴요.'],
  ['squeezing', '꼭 쥐기', 'break_squeeze', '손을 꼭 쥐었다 펴요.'],
  ['forest', '숲속', 'tree', '숲이에요. 새소리를 들어요.'],
  ['stars', '별 보기', 'moon', '밤하늘에 별이 떠 있어요.'],
].map(([id, label, pictureId, spokenText]) => ({
  id,
  label,
  pictureId,
  spokenText,
}));
