export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { control: 14, button: 18, card: 20, sheet: 28, header: 32, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;

/** Each weight is its own family: Android does not pick a weight within a loaded font. */
export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: 0.1 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
};
