import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper'

import { FONTS, THEMES } from './themes'

const ThemeContext = createContext(THEMES.light)
const PAPER_THEMES = { light: buildPaperTheme(THEMES.light), dark: buildPaperTheme(THEMES.dark) }
const stylesByThemeAndFactory = new Map(Object.values(THEMES).map((theme) => [theme, new WeakMap()]))

/** @param {{ scheme: 'light' | 'dark' }} props */
export function ThemeProvider({ scheme, children }) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <PaperThemeProvider theme={PAPER_THEMES[scheme]}>{children}</PaperThemeProvider>
    </ThemeContext>
  )
}

export function useTheme() {
  return useContext(ThemeContext)
}

/** Returns the style sheet that `createStyles`, a module-level function of the theme, describes. */
export function useStyles(createStyles) {
  const theme = useTheme()
  const stylesByFactory = stylesByThemeAndFactory.get(theme)
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, StyleSheet.create(createStyles(theme)))
  return stylesByFactory.get(createStyles)
}

function buildPaperTheme({ isDark, colors }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
    },
  }
}
