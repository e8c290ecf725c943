import { useDispatch, useSelector } from 'react-redux'

import { changeAccount } from '../../store/account/accountSync'
import { selectUser } from '../../store/auth/authSlice'

/** Returns the user, and a function that saves changes to their settings, offline too. */
export function useAccountSettings() {
  const dispatch = useDispatch()
  return [useSelector(selectUser), (changes) => dispatch(changeAccount(changes))]
}
