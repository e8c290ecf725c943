import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'

import { FONTS } from '../../src/styles/themes'

export function loadFonts() {
  const fonts = [
    ['MaterialDesignIcons', iconFontUrl],
    ...Object.values(FONTS).map((name) => [name, `/fonts/${name}.ttf`]),
  ]
  return Promise.all(
    fonts.map(async ([name, url]) => document.fonts.add(await new FontFace(name, `url(${url})`).load())),
  )
}
