export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
export const CONTENT_WIDTH = 860;

export const FONT = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semibold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
} as const;

export const TYPE = {
  figure: { fontFamily: FONT.bold, fontSize: 36, lineHeight: 42 },
  large: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;
export type TypeStyle = keyof typeof TYPE;
