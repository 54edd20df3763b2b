import latoBlack from 'assets/fonts/Lato-Black.ttf';
import latoBold from 'assets/fonts/Lato-Bold.ttf';
import latoRegular from 'assets/fonts/Lato-Regular.ttf';

export const FONTS = {regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black'} as const;

export const FONT_ASSETS = {
  [FONTS.regular]: latoRegular,
  [FONTS.bold]: latoBold,
  [FONTS.black]: latoBlack,
};

/** `maxScale` limits the system text size. Large type needs less enlargement to be legible. */
export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.black, fontSize: 32, lineHeight: 38, maxScale: 1.3},
  title: {fontFamily: FONTS.black, fontSize: 24, lineHeight: 29, maxScale: 1.5},
  heading: {fontFamily: FONTS.black, fontSize: 18, lineHeight: 24, maxScale: 1.8},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, maxScale: 2},
  bodyStrong: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, maxScale: 2},
  detail: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19, maxScale: 2},
  detailStrong: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19, maxScale: 2},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, maxScale: 2},
  captionStrong: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, maxScale: 2},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The limit for text in bars and tabs, whose width is fixed. */
export const BAR_MAX_FONT_SCALE = 1.25;
