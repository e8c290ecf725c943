/** Returns a copy of `jumps`, highest first. */
export function sortJumpsByHeight(jumps) {
  return [...jumps].sort((first, second) => second.heightM - first.heightM)
}
