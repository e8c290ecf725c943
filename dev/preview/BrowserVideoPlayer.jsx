import { View } from 'react-native'

export function BrowserVideoPlayer({ uri, style, onError }) {
  return (
    <View style={style}>
      <video src={uri} controls autoPlay onError={onError} style={{ width: '100%', height: '100%' }} />
    </View>
  )
}
