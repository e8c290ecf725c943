export function getConversationTitle({ title, otherMembers }) {
  return title ?? otherMembers[0].displayName
}

/** Returns a message as one line of text. A kind without text has its wording under `messages.kinds`. */
export function describeMessage(t, { kind, text, details, sender }, userId) {
  if (kind !== 'event') return text ?? t(`messages.kinds.${kind}`)
  const group = sender.id === userId ? 'ownEvents' : 'events'
  return t(`messages.${group}.${details.event}`, { name: sender.displayName, title: details.title })
}
