const UNREADABLE_PHOTO =
  '사진이 아니거나 손상된 파일이에요. 다른 사진을 골라 주세요.';
const FAILED_RECORDING =
  '녹음하지 못했어요. 마이크를 쓰는 다른 앱을 닫고 다시 해 주세요.';

export default {
  library: {
    category: '주제',
    search: '낱말로 찾기',
    clearSearch: '찾는 말 지우기',
    noResults: '찾는 낱말이 없어요',
    noResultsHint: '더 짧은 말이나 비슷한 말로 찾아보세요.',
  },
  picture: { label: '그림', choose: '그림 고르기' },
  photo: { library: '앨범에서 고르기', camera: '사진 찍기' },
  words: {
    label: '낱말',
    choose: '낱말 고르기',
    count: '{{maxCount}}개 중 {{count}}개를 골랐어요',
    full: '{{maxCount}}개까지 고를 수 있어요. 바꾸려면 하나를 빼 주세요.',
    remove: '{{label}} 빼기',
    done: '다 골랐어요',
  },
  voice: {
    label: '목소리',
    hint: '녹음하면 기기 음성 대신 이 목소리로 말해요. {{seconds}}초까지 녹음돼요.',
    record: '녹음하기',
    recordAgain: '다시 녹음',
    stop: '녹음 끝내기',
    recording: '녹음 중 · {{seconds}}초 남았어요',
    play: '들어 보기',
    delete: '녹음 지우기',
  },
  deleteTitle: '지울까요?',
  deleted: '지웠어요',
  statuses: {
    waiting: '올리기 대기 중',
    missing: '내려받는 중',
  },
  locked: {
    photo: '직접 찍은 사진은 보호자가 동의해야 쓸 수 있어요.',
    voice: '목소리 녹음은 보호자가 동의해야 쓸 수 있어요.',
    grant: '동의하러 가기',
    view: '동의 내용 보기',
  },
  errors: {
    openSettings: '기기 설정 열기',
    noConsent: '보호자 동의가 없어 저장하지 않았어요.',
    storage: '저장 공간이 부족해요. 공간을 비운 뒤 다시 해 주세요.',
    photo: {
      denied:
        '카메라나 사진을 쓸 권한이 꺼져 있어요. 아이가 아는 사람과 물건의 사진을 넣으려면 기기 설정에서 허용해 주세요.',
      unavailable: '이 기기에서는 카메라를 쓸 수 없어요. 앨범에서 골라 주세요.',
      invalid: UNREADABLE_PHOTO,
      unsupported: UNREADABLE_PHOTO,
      tooLarge:
        '사진이 너무 커요. 10MB, 2,500만 화소 이하인 사진을 골라 주세요.',
    },
    voice: {
      denied:
        '마이크 권한이 꺼져 있어요. 목소리를 녹음하려면 기기 설정에서 허용해 주세요.',
      failed: FAILED_RECORDING,
      unsupported: FAILED_RECORDING,
      tooLarge: '녹음이 너무 길어요. 더 짧게 녹음해 주세요.',
    },
  },
};
