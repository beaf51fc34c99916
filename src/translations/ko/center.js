export default {
  signInTitle: '센터 계정으로 로그인',
  pagesTitle: '학생 관리',
  signingIn: '로그인하는 중',
  failedTitle: '센터 화면을 열지 못했어요',
  offlineMessage: '인터넷 연결을 확인하고 다시 시도해 주세요.',
  expiredMessage: '로그인이 만료되었어요. 비밀번호를 다시 입력해 주세요.',
  signInFailedTitle: '로그인을 마치지 못했어요',
};
