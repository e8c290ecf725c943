const MAX_ACCURACY_M = 30

/** Returns whether `fix` is good enough to be recorded. */
export function isAccurateFix(fix) {
  return fix.accuracyM <= MAX_ACCURACY_M
}
