/** Presses the button that opens the system picker, and chooses `files` in it. */
export async function pickFiles(phone, buttonName, files) {
  const chooser = phone.waitForEvent('filechooser')
  await phone.getByRole('button', { name: buttonName }).click()
  await (await chooser).setFiles(files)
}
