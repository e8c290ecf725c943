import RNFS from 'react-native-fs'
import * as Keychain from 'react-native-keychain'

import { memoizeSuccess } from './memoizeSuccess'

/** @returns {import('../services/interfaces/storage').SecureStorage} */
export function createSecureStorage() {
  const prepareKeychain = memoizeSuccess(clearItemsOfPreviousInstall)
  return {
    async getItem(key) {
      await prepareKeychain()
      const credentials = await Keychain.getGenericPassword({ service: key })
      return credentials ? credentials.password : null
    },
    async setItem(key, value) {
      await prepareKeychain()
      // Uploads read the token while the phone is locked.
      const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      const result = await Keychain.setGenericPassword(key, value, { service: key, accessible })
      if (!result) throw new Error(`the keychain did not store key "${key}"`)
    },
    async removeItem(key) {
      await prepareKeychain()
      await Keychain.resetGenericPassword({ service: key })
    },
  }
}

// iOS keeps keychain items after an uninstall, but deletes the marker file.
async function clearItemsOfPreviousInstall() {
  const markerPath = `${RNFS.DocumentDirectoryPath}/keychain-initialized`
  if (await RNFS.exists(markerPath)) return
  for (const service of await Keychain.getAllGenericPasswordServices()) await Keychain.resetGenericPassword({ service })
  await RNFS.writeFile(markerPath, '')
}
