import { createEmitter } from './createEmitter'

/** Fakes that only receive. Each call is appended to `outputs` as `{ type, ...details }`. */
export function createFakeDevice() {
  const outputs = []
  const urls = createEmitter()
  const recordOutput = (type, details) => void outputs.push({ type, ...details })
  const keepAwake = {
    isActive: false,
    activate: () => void (keepAwake.isActive = true),
    deactivate: () => void (keepAwake.isActive = false),
  }
  const liveStatus = {
    content: null,
    requestPermission: async () => true,
    show: (content) => void (liveStatus.content = content),
    hide: () => void (liveStatus.content = null),
    showAlert: (alert) => recordOutput('alert', alert),
    dismissAlert: (id) => recordOutput('alertDismissed', { id }),
  }
  return {
    outputs,
    keepAwake,
    liveStatus,
    vibration: { vibrate: (durationMs) => recordOutput('vibration', { durationMs }) },
    clipboard: { copyText: (text) => recordOutput('clipboard', { text }) },
    shareSheet: {
      shareFile: async (file) => recordOutput('sharedFile', file),
      shareLink: async (link) => recordOutput('sharedLink', link),
    },
    linking: {
      openUrl: async (url) => recordOutput('openedUrl', { url }),
      isAppActive: () => true,
      openSmsComposer: async (sms) => recordOutput('sms', sms),
      openSettings: async () => recordOutput('openedSettings'),
      getInitialUrl: async () => null,
      onUrl: urls.subscribe,

      emitUrl: urls.emit,
    },
  }
}
