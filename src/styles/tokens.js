export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const PAGE_MARGIN = 16
export const TOUCH_TARGET = 44
export const DISABLED_OPACITY = 0.4
export const DURATION_MS = { color: 150, geometry: 280 }

// Each file is named after its PostScript name, so one family name works on every platform.
export const FONTS = { regular: 'CommitMono-400Regular', medium: 'CommitMono-500Regular', display: 'DepartureMono-Regular' }

// Departure Mono is a pixel font, drawn on an 11-point grid.
export const TEXT_STYLES = {
  label: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
  action: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18, letterSpacing: 0.4, textTransform: 'uppercase' },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  title: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, textTransform: 'uppercase' },
  figure: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONTS.display, fontSize: 33, lineHeight: 40, textTransform: 'uppercase' }
}

/** Text follows the system size up to 200%. Display type is large already, so it grows less. */
export const MAX_FONT_SCALE = { text: 2, display: 1.25 }
