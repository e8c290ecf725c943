import { requestApi } from '../api/requestApi'
import { selectUserId } from '../auth/authSlice'
import { localApi } from '../db/localApi'
import { readMedia, saveUploadedMedia } from './mediaRows'

export const mediaApi = localApi.enhanceEndpoints({ addTagTypes: ['Media', 'MissingMedia'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Asks the server once per id. The stored URIs never change, so the system's image cache works offline. */
    resolveMedia: build.query({
      async queryFn(id, { dispatch, getState, extra: { services } }) {
        const context = { services, userId: selectUserId(getState()) }
        const storedMedia = await readMedia(context, id)
        if (storedMedia) return { data: storedMedia }
        const { data, error } = await dispatch(requestApi({ url: `/api/media/${id}`, userId: context.userId }))
        if (error) return { error }
        await saveUploadedMedia(context, data)
        return { data: await readMedia(context, id) }
      },
      providesTags: (_media, error, id) => [{ type: 'Media', id }, ...(error ? ['MissingMedia'] : [])],
    }),
  }),
})

export const { useResolveMediaQuery } = mediaApi
