import Share from 'react-native-share'

/** @type {import('../services/interfaces/storage').ShareSheet} */
export const shareSheet = {
  shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),
  shareLink: ({ url, message }) => openShareSheet({ url, message }),
}

async function openShareSheet(options) {
  await Share.open({ ...options, failOnCancel: false })
}
