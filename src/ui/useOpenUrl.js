import { useServices } from '../services/ServicesContext'
import { useToast } from './useToast'

/** Returns a function that opens a URL in another app, and shows a toast if no app handles it. */
export function useOpenUrl() {
  const { linking } = useServices()
  const { showError } = useToast()
  return (url) => linking.openUrl(url).catch(showError)
}
