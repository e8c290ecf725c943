export function joinContactNames(contacts) {
  return contacts.map(({ name }) => name).join(', ')
}
