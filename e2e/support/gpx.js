/** Presses "Choose files" and picks `textsByName`, an object of file names and their contents. */
export async function chooseGpxFiles(phone, textsByName) {
  const fileChooser = phone.waitForEvent('filechooser')
  await phone.getByRole('button', { name: 'Choose files' }).click()
  const files = Object.entries(textsByName).map(([name, text]) => ({
    name,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  }))
  await (await fileChooser).setFiles(files)
}
