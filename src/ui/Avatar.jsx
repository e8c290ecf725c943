import { Image, StyleSheet, View } from 'react-native'

import { useTheme } from '../styles/ThemeProvider'
import { AppText } from './AppText'

/** A rider's picture (`source`) over their initials. The colour depends on `id`, so it never changes. */
export function Avatar({ id, name, source, size = 40, style }) {
  const { avatarColors } = useTheme()
  const colorIndex = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) % avatarColors.length
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase()
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: avatarColors[colorIndex] }
  return (
    <View aria-hidden style={[styles.avatar, shape, style]}>
      <AppText
        variant="label"
        color="onLive"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials}
      </AppText>
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
