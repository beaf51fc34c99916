import { FONTS } from './typography';

export const FONT_FILES = {
  [FONTS.regular]: require('../assets/fonts/Pretendard-Regular.otf'),
  [FONTS.semiBold]: require('../assets/fonts/Pretendard-SemiBold.otf'),
  [FONTS.bold]: require('../assets/fonts/Pretendard-Bold.otf'),
  [FONTS.child]: require('../assets/fonts/Jua-Regular.ttf'),
};
