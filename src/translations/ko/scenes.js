export default {
  title: '생활 장면',
  add: '장면 만들기',
  child: {
    empty: '어른과 함께 사진 장면을 만들어요',
    downloading: '사진이 오고 있어요',
    unavailable: '다른 장면을 골라요',
  },
  locked: {
    title: '보호자 동의가 필요해요',
    message:
      '생활 장면은 집이나 교실 사진으로 만들어요. 사진을 쓰는 데 보호자가 동의하면 열려요.',
  },
  empty: {
    title: '아직 장면이 없어요',
    message:
      '집이나 교실 사진에 말풍선을 놓아 보세요. 아이가 누르면 그 낱말을 말해요.',
  },
  transfers: {
    waiting:
      '대기 중인 사진도 이 기기에서는 바로 쓸 수 있어요. 서버에 연결되면 저절로 올라가요.',
    missing:
      '사진이 아직 이 기기에 없어요. 사진을 넣은 기기와 이 기기가 인터넷에 연결되면 아이 화면에 보여요.',
  },
  editor: {
    title: '장면 고치기',
    choosePhoto: '먼저 사진을 골라 주세요',
    tip: '사람이 무언가 하고 있는 사진이 좋아요. 말풍선은 2~4개가 알맞고, 그 활동을 하는 동안 아이와 함께 만들면 더 좋아요.',
    addHint: '사진을 누르면 말풍선이 생겨요. 끌어서 옮길 수 있어요.',
    fullHint: '말풍선은 {{maxCount}}개까지 놓을 수 있어요.',
    moveHint: '사진에서 {{number}}번을 옮길 곳을 눌러 주세요.',
    marker: '{{number}}번 말풍선',
    word: '{{number}}번 낱말',
    wordPlaceholder: '예: 할머니',
    wordRequired: '낱말을 적어 주세요.',
    move: '{{number}}번 옮기기',
    remove: '{{number}}번 지우기',
    addHotspot: '말풍선 추가',
    rotate: '사진 돌리기',
    name: '장면 이름',
    nameHint: '비워 두면 첫 낱말이 이름이 돼요.',
    replacePhoto: '사진 바꾸기',
    errors: {
      noHotspot: '사진을 눌러 말풍선을 하나 이상 놓아 주세요.',
      noWord: '낱말이 없는 말풍선이 있어요.',
    },
    saved: '장면을 저장했어요',
    delete: '장면 지우기',
    deleteMessage:
      '‘{{title}}’ 장면과 사진이 모든 기기에서 지워지고 되돌릴 수 없어요.',
  },
};
