export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { sm: 6, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Window widths from which a layout applies. */
export const BREAKPOINTS = { tablet: 700, sidebar: 768, wide: 1000 } as const;

/** Each weight is its own family, because Android does not select among loaded weights. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  pageTitle: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold },
  sheetTitle: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  sectionTitle: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  cardTitle: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  emphasis: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
  tag: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.medium },
} as const;

/** Large text grows up to this factor, at which toolbars and cards still fit. */
export const MAX_FONT_SCALE = 1.6;

/** A header's title shares its row with the toolbar, and would be cut to a few letters. */
export const MAX_TITLE_FONT_SCALE = 1.2;

/** Only what floats has a shadow. */
export const FLOATING_SHADOW = '0px 4px 16px rgba(0, 0, 0, 0.14)';

export const TRANSITION_DURATION_MS = 180;
