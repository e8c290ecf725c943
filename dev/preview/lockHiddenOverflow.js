/** A browser scrolls a clipped box to reveal a focused element, which shifts the tab pager. A phone never does. */
export function lockHiddenOverflow() {
  const resetScroll = ({ target }) => {
    const isClippedBox = target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden'
    if (isClippedBox) target.scrollTo(0, 0)
  }
  document.addEventListener('scroll', resetScroll, { capture: true })
}
