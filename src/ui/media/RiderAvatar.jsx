import { skipToken } from '@reduxjs/toolkit/query'

import { useResolveMediaQuery } from '../../store/media/mediaApi'
import { Avatar } from '..'

/** @param {{ rider: { id: string, displayName: string, avatarMediaId?: string | null }, size?: number }} props */
export function RiderAvatar({ rider, ...props }) {
  const uri = useResolveMediaQuery(rider.avatarMediaId ?? skipToken).currentData?.thumbnailUri
  return <Avatar id={rider.id} name={rider.displayName} source={uri ? { uri } : undefined} {...props} />
}
