/** Opens the server's pages in a tab, as a phone opens its browser, and takes back their links into the app. */
export function connectBrowserLinks({ linking, config }) {
  const recordOpenedUrl = linking.openUrl
  linking.openUrl = async (url) => {
    await recordOpenedUrl(url)
    if (url.startsWith(config.apiUrl)) window.open(url)
  }
  window.addEventListener('message', ({ origin, data }) => origin === config.apiUrl && linking.emitUrl(data.appLink))
}
