export default {
  preview: '인쇄 미리 보기',
  paperSize: 'A4 세로 한 장',
  actions: { printHtml: '인쇄하기', sharePdf: 'PDF 공유' },
  failures: {
    printHtml:
      '인쇄 창을 열지 못했어요. 저장 공간을 확인하고 다시 눌러 주세요.',
    sharePdf: 'PDF를 공유하지 못했어요. 저장 공간을 확인하고 다시 눌러 주세요.',
  },
  renderFailed: {
    title: '인쇄할 쪽을 만들지 못했어요',
    message: '기기의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  },
  missingPhoto:
    '아직 이 기기로 받지 못한 사진은 빈칸으로 인쇄돼요. 인터넷에 연결한 뒤 다시 열어 주세요.',
};
