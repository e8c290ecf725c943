import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { createFormatters } from '../i18n/createFormatters'
import { useServices } from '../services/ServicesContext'
import { selectUser } from '../store/auth/authSlice'

/** Returns the formatters in the signed-in rider's language and units for `sport`, a Sport object or undefined. */
export function useFormatters(sport) {
  const user = useSelector(selectUser)
  const { clock } = useServices()
  const { t, i18n } = useTranslation()
  const { language } = i18n
  return useMemo(
    () => createFormatters({ user, sport, t, language, getNow: () => clock.now() }),
    [user, sport, t, language, clock],
  )
}
