/** Presses the button that opens the system picker, and chooses `files` in it. */
export async function pickFiles(phone, buttonName, files) {
  const chooser = phone.waitForEvent('filechooser')
  await phone.getByRole('button', { name: buttonName }).click()
  await (await chooser).setFiles(files)
}

/** Presses the button that offers the camera and the library, and chooses `files` in the library. */
export async function pickFromLibrary(phone, buttonName, files) {
  await phone.getByRole('button', { name: buttonName }).click()
  await pickFiles(phone, 'Choose from library', files)
}
