import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { useUpdateDraftMutation } from '../../store/recording/recordingApi'
import { continueRecording } from '../../store/recording/recordingThunks'
import { useDeleteSessionMutation, useSaveSessionMutation } from '../../store/sessions/sessionsApi'
import { useToast } from '../../ui'
import { convertToSessionFields } from '../../ui/session/SessionDetailsFields'
import { useIsAppActive } from '../../ui/useIsAppActive'

/** The actions that close Session save. A failure shows a toast and keeps the form. `getValues` reads the form. */
export function useDraftActions(sessionId, getValues) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const toast = useToast()
  const isAppActive = useIsAppActive()
  const [saveSession, { isLoading: isSaving }] = useSaveSessionMutation()
  const [deleteSession] = useDeleteSessionMutation()
  const [updateDraft] = useUpdateDraftMutation()

  // What the rider typed stays with the draft. The update has no effect once the draft is saved or discarded.
  const storeForm = useCallback(async () => {
    const { error } = await updateDraft({ id: sessionId, ...convertToSessionFields(getValues()) })
    if (error) toast.showError(error)
  }, [sessionId, getValues, updateDraft, toast])
  useEffect(() => navigation.addListener('beforeRemove', storeForm), [navigation, storeForm])
  // The system can kill an app in the background without notice.
  useEffect(() => {
    if (!isAppActive) storeForm()
  }, [isAppActive, storeForm])

  return {
    isSaving,
    saveDraft: (fields) =>
      saveSession({ id: sessionId, ...fields })
        .unwrap()
        .then(() => navigation.replace('SessionDetail', { sessionId }), toast.showError),
    continueDraft: () =>
      dispatch(continueRecording(sessionId)).then(() => navigation.replace('LiveCounter'), toast.showError),
    discardDraft: () =>
      deleteSession(sessionId)
        .unwrap()
        .then(() => navigation.goBack(), toast.showError),
  }
}
