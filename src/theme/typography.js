export const FONTS = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  /** Lacks rare syllables, so it is used for built-in child text only. */
  child: 'Jua-Regular',
};

export const TEXT_VARIANTS = {
  childDisplay: { fontFamily: FONTS.child, fontSize: 34, lineSpacing: 1.25 },
  childTitle: { fontFamily: FONTS.child, fontSize: 25, lineSpacing: 1.3 },
  childLabel: { fontFamily: FONTS.child, fontSize: 19, lineSpacing: 1.25 },
  display: { fontFamily: FONTS.bold, fontSize: 36, lineSpacing: 1.2 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineSpacing: 1.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineSpacing: 1.35 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineSpacing: 1.4 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineSpacing: 1.5 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineSpacing: 1.3 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineSpacing: 1.45 },
};
