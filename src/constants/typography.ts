export const FONT_FAMILY = "Inter";

/** One family with weights, so that the system font that draws Han characters gets the weight too. */
export const FONTS = {
  regular: { fontFamily: FONT_FAMILY, fontWeight: "400" },
  semiBold: { fontFamily: FONT_FAMILY, fontWeight: "600" },
  bold: { fontFamily: FONT_FAMILY, fontWeight: "700" },
} as const;

export const MAX_FONT_SCALE = 2;

export const TEXT_STYLES = {
  title: { ...FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  section: { ...FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { ...FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { ...FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { ...FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    ...FONTS.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  transcript: { ...FONTS.regular, fontSize: 17, lineHeight: 27 },
} as const;
