import { disassembleCompleteCharacter } from 'es-hangul';

/** Each mouth picture with the letters that it shows. ㅇ and ㅎ take the shape of their vowel. */
const MOUTH_LETTERS = {
  mouth_closed: 'ㅁㅂㅃㅍ',
  mouth_tongue_tip: 'ㄴㄷㄸㅌㄹ',
  mouth_tongue_back: 'ㄱㄲㅋ',
  mouth_teeth: 'ㅅㅆㅈㅉㅊ',
  mouth_a: 'ㅏㅑ',
  mouth_eo: 'ㅓㅕ',
  mouth_o: 'ㅗㅛ',
  mouth_u: 'ㅜㅠ',
  mouth_eu: 'ㅡ',
  mouth_i: 'ㅣ',
  mouth_e: 'ㅔㅐㅖㅒ',
};

function findMouthPictureId(letter) {
  return Object.keys(MOUTH_LETTERS).find(pictureId =>
    MOUTH_LETTERS[pictureId].includes(letter),
  );
}

/** Of the final consonants, only one that closes the lips is visible. */
function listSyllableLetters(character) {
  const syllable = disassembleCompleteCharacter(character);
  if (!syllable) {
    return [];
  }
  const { choseong, jungseong, jongseong } = syllable;
  const closesLips =
    jongseong && MOUTH_LETTERS.mouth_closed.includes(jongseong);
  return [choseong, ...jungseong, ...(closesLips ? [jongseong] : [])];
}

/** Returns the mouth pictures of `utterance` in order: "마" gives mouth_closed and mouth_a. */
export function listMouthPictureIds(utterance) {
  return [...utterance]
    .flatMap(listSyllableLetters)
    .map(findMouthPictureId)
    .filter(Boolean);
}
