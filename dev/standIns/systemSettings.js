import { setCaption } from './caption';
import { previewLog } from './previewLog';

const CAPTION_DURATION_MS = 3000;

export function createSystemSettingsStandIn() {
  return {
    async open() {
      previewLog.settingsOpenCount += 1;
      setCaption('휴대폰에서는 기기 설정이 열려요');
      setTimeout(() => setCaption(''), CAPTION_DURATION_MS);
    },
  };
}
