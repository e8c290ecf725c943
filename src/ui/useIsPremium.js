import { useSelector } from 'react-redux'

import { useServices } from '../services/ServicesContext'
import { selectUser } from '../store/auth/authSlice'

/** Decides only what the app offers. The server enforces premium. */
export function useIsPremium() {
  const { clock } = useServices()
  const premiumUntil = useSelector((state) => selectUser(state)?.premiumUntil)
  return Date.parse(premiumUntil) > clock.now()
}
