export async function chooseFiles() {
  const files = await openFileDialog({ multiple: true })
  return files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name, byteCount: file.size }))
}

export async function pickMedia({ allowsVideo, maxCount }) {
  const files = await openFileDialog({ multiple: maxCount > 1, accept: allowsVideo ? 'image/*,video/*' : 'image/*' })
  return Promise.all(files.slice(0, maxCount).map(describeMedia))
}

/** A desktop browser ignores `capture` and opens its file dialog. */
export async function captureMedia({ kind }) {
  const files = await openFileDialog({ accept: kind === 'video' ? 'video/*' : 'image/*', capture: 'environment' })
  return Promise.all(files.map(describeMedia))
}

function openFileDialog(attributes) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes })
    input.onchange = () => resolve([...input.files])
    input.oncancel = () => resolve([])
    input.click()
  })
}

async function describeMedia(file) {
  const uri = await readDataUri(file)
  const isVideo = file.type.startsWith('video/')
  const element = document.createElement(isVideo ? 'video' : 'img')
  // A file that the browser cannot decode is handed on as it is, for the server to refuse.
  await new Promise((resolve) =>
    Object.assign(element, { onload: resolve, onloadedmetadata: resolve, onerror: resolve, src: uri }),
  )
  return {
    uri,
    kind: isVideo ? 'video' : 'photo',
    mimeType: file.type,
    byteCount: file.size,
    width: element.videoWidth ?? element.naturalWidth,
    height: element.videoHeight ?? element.naturalHeight,
    durationSec: element.duration || null,
  }
}

function readDataUri(file) {
  return new Promise((resolve) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result)
    reader.readAsDataURL(file)
  })
}
