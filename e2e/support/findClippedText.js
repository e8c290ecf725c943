/**
 * Runs in the page, so it must not refer to anything outside itself. Returns one line for each displayed text that
 * overflows its box, breaks inside a word, or is a translation or a number cut by an ellipsis. Text that riders
 * typed, such as a name, may end in an ellipsis or break anywhere.
 */
export function findClippedText() {
  const TOLERANCE_PX = 1
  const listStrings = (value) => (typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings))
  const i18n = window.gustline?.i18n
  const translations = i18n ? listStrings(i18n.getResourceBundle(i18n.language, 'translation')) : []
  const translatedWords = new Set(translations.join(' ').match(/\p{L}+/gu))

  function getTextRects(node, start = 0, end = node.length) {
    const range = new Range()
    range.setStart(node, start)
    range.setEnd(node, end)
    return [...range.getClientRects()]
  }

  function findBrokenWord(node) {
    return [...node.data.matchAll(/\p{L}+/gu)].find(
      ({ 0: word, index }) => translatedWords.has(word) && getTextRects(node, index, index + word.length).length > 1,
    )
  }

  function overflowsAncestor(element) {
    const { left, right } = element.getBoundingClientRect()
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, position } = getComputedStyle(ancestor)
      if (overflowX === 'auto' || overflowX === 'scroll') return false
      const box = ancestor.getBoundingClientRect()
      if (box.width > 0 && (left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX)) return true
      if (position === 'absolute' || ancestor.parentElement?.offsetWidth > window.innerWidth) return false
    }
    return false
  }

  function describeFault(node) {
    const element = node.parentElement
    const text = element.textContent
    const { textOverflow, webkitLineClamp, position } = getComputedStyle(element)
    const isTooWide = element.scrollWidth > element.clientWidth + TOLERANCE_PX
    const isClamped = webkitLineClamp !== 'none' && element.scrollHeight > element.clientHeight + 4
    if (isClamped || (isTooWide && textOverflow === 'ellipsis')) {
      return translations.includes(text) || /^\d[^·]*$/.test(text) ? `truncated: ${text}` : null
    }
    if (isTooWide || (position !== 'absolute' && overflowsAncestor(element))) return `overflows: ${text}`
    return findBrokenWord(node) ? `breaks inside a word: ${text}` : null
  }

  const faults = new Set()
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const { parentElement: element, data } = walker.currentNode
    const isDisplayed = element instanceof HTMLElement && element.checkVisibility({ visibilityProperty: true })
    if (isDisplayed && /[\p{L}\d]/u.test(data)) faults.add(describeFault(walker.currentNode))
  }
  return [...faults].filter(Boolean)
}
