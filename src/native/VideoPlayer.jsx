import { useMemo } from 'react'
import Video from 'react-native-video'

/** @param {import('../services/interfaces/components').VideoPlayerProps} props */
export function VideoPlayer({ uri, style, onError }) {
  const source = useMemo(() => ({ uri }), [uri])
  // Props only: the library's ref commands crash on iOS without the legacy bridge.
  return (
    <Video
      source={source}
      style={style}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={() => onError()}
    />
  )
}
