/** `name` is the whole accessible name, or a regular expression. */
export function pressButton(phone, name) {
  return phone.getByRole('button', { name, exact: typeof name === 'string' }).click()
}
