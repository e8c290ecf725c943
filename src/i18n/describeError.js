/**
 * Returns the sentence that a rider sees for `error`: our translation of its code, else the server's message.
 *
 * @param {import('../store/api/sendApiRequest').ApiError | Error} error
 */
export function describeError(t, error) {
  const serverMessage = error.status ? error.message : null
  return t(`errors.${error.code}`, { defaultValue: '' }) || serverMessage || t('errors.unknown')
}
