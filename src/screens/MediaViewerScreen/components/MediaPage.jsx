import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useServices } from '../../../services/ServicesContext'
import { useResolveMediaQuery } from '../../../store/media/mediaApi'
import { ErrorState, Skeleton } from '../../../ui'
import { ZoomablePhoto } from './ZoomablePhoto'

export function MediaPage({ mediaId, onSwipe }) {
  const { VideoPlayer } = useServices()
  const { currentData: media, error, refetch } = useResolveMediaQuery(mediaId)
  const [failedUri, setFailedUri] = useState()

  if (error) return <ErrorState error={error} onRetry={refetch} />
  if (!media) return <Skeleton heights={[280]} style={styles.skeleton} />
  if (media.state === 'rejected' || media.uri === failedUri)
    return <ErrorState error={{ code: media.rejectionCode ?? 'media_load_failed' }} onRetry={() => setFailedUri()} />

  const handleError = () => setFailedUri(media.uri)
  if (media.kind === 'video') return <VideoPlayer uri={media.uri} onError={handleError} style={styles.player} />
  return <ZoomablePhoto media={media} onSwipe={onSwipe} onError={handleError} />
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'center' },
  player: { flex: 1 },
})
