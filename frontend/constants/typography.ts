// Android cannot select a weight within a custom family, so each is a family.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits the system font scale, more tightly for larger text. */
export const TEXT_VARIANTS = {
  display: {
    size: 64,
    lineHeight: 72,
    weight: 'black',
    tracking: -3,
    maxScale: 1,
  },
  headline: {
    size: 42,
    lineHeight: 50,
    weight: 'black',
    tracking: -2,
    maxScale: 1.1,
  },
  title: {
    size: 28,
    lineHeight: 34,
    weight: 'extrabold',
    tracking: -0.8,
    maxScale: 1.3,
  },
  subtitle: {
    size: 24,
    lineHeight: 30,
    weight: 'extrabold',
    tracking: -0.6,
    maxScale: 1.4,
  },
  heading: {
    size: 17,
    lineHeight: 22,
    weight: 'bold',
    tracking: -0.1,
    maxScale: 1.8,
  },
  dream: {
    size: 16,
    lineHeight: 24,
    weight: 'regular',
    tracking: 0,
    maxScale: 2,
  },
  body: {size: 15, lineHeight: 22, weight: 'regular', tracking: 0, maxScale: 2},
  small: {
    size: 13,
    lineHeight: 18,
    weight: 'regular',
    tracking: 0,
    maxScale: 2,
  },
  caption: {
    size: 12,
    lineHeight: 16,
    weight: 'regular',
    tracking: 0,
    maxScale: 2,
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
