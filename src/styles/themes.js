import tokens from './tokens.json'

const [xs, sm, md, lg, xl, xxl] = tokens.spacing

// Each name is a font file's PostScript name. Android falls back to the system font if `fontWeight` is set as well.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  numeric: 'BarlowSemiCondensed-SemiBold',
  numericBold: 'BarlowSemiCondensed-Bold',
}

const figures = { fontFamily: FONTS.numericBold, fontVariant: ['tabular-nums'] }

const typography = {
  display: { fontFamily: FONTS.numericBold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.numericBold, fontSize: 27, lineHeight: 32 },
  heading: { fontFamily: FONTS.numeric, fontSize: 21, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
  figureSmall: { ...figures, fontSize: 20, lineHeight: 24 },
  figure: { ...figures, fontSize: 29, lineHeight: 34 },
  figureLarge: { ...figures, fontSize: 46, lineHeight: 52 },
}

function buildTheme(scheme) {
  const isDark = scheme === 'dark'
  return {
    isDark,
    colors: {
      ...tokens[scheme],
      live: tokens.liveBadge,
      onLive: '#FFFFFF',
      // Lime is unreadable as text on a light background.
      accentText: isDark ? tokens.dark.accent : tokens.light.success,
      backdrop: 'rgba(3, 12, 18, 0.6)',
    },
    // White initials keep a contrast of 4.5:1 on each of these.
    avatarColors: ['#B8541A', '#7449CC', '#006B7D', '#13703F', '#B3326B', '#3558C8'],
    speedShades: tokens.speedShades,
    windScale: tokens.windScale,
    spacing: { xs, sm, md, lg, xl, xxl },
    radius: tokens.radius,
    typography,
    minTouchSize: 44,
    maxContentWidth: 720,
    floatingShadow: { boxShadow: '0 2px 10px rgba(6, 18, 26, 0.18)' },
  }
}

export const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') }
