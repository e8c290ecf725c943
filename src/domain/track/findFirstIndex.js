/** Returns the first index in `[startIndex, endIndex)` that satisfies the monotonic `predicate`, else `endIndex`. */
export function findFirstIndex(startIndex, endIndex, predicate) {
  let low = startIndex
  let high = endIndex
  while (low < high) {
    const middle = (low + high) >>> 1
    if (predicate(middle)) high = middle
    else low = middle + 1
  }
  return low
}
