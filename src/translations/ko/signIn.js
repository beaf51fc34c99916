export default {
  tagline: '보고, 고르고, 말해요',
  instruction: '학습 코드 8자리를 눌러 주세요',
  enteredDigits: '8자리 중 {{count}}자리 입력함',
  submit: '시작하기',
  centerAccount: '센터 계정으로 로그인',
  errors: {
    notFound: '코드를 찾을 수 없어요',
    network: '연결되지 않았어요. 다시 시도해 주세요',
    rateLimited: '여러 번 틀렸어요. {{wait}} 뒤에 다시 시도해 주세요',
    storage: '기기에 저장하지 못했어요. 저장 공간을 확인해 주세요',
  },
  waitMinutes: '{{count}}분',
  waitHours: '{{count}}시간',
};
