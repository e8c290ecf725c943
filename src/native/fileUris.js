// react-native-fs takes plain paths, and every other library takes percent-encoded file URIs.

export function convertPathToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''))
}
