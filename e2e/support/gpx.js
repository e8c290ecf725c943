import { pickFiles } from './pickFiles'

/** Presses "Choose files" and picks `textsByName`, an object of file names and their contents. */
export async function chooseGpxFiles(phone, textsByName) {
  const files = Object.entries(textsByName).map(([name, text]) => ({
    name,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  }))
  await pickFiles(phone, 'Choose files', files)
}
