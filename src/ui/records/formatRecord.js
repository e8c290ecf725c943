const FORMATTER_NAMES_BY_QUANTITY = {
  speed: 'formatSpeed',
  speedOrPace: 'formatSpeedOrPace',
  height: 'formatHeight',
  airtime: 'formatAirtime',
  distance: 'formatDistance',
  time: 'formatDuration',
  elevation: 'formatElevation',
}

/** Returns the `label`, `value`, `unit` and `text` of a PersonalRecord. */
export function formatRecord({ id, quantity, value }, { formatters, t }) {
  const isPace = quantity === 'speedOrPace' && formatters.showsPace
  return {
    label: isPace ? t('records.kinds.bestPace') : t(`records.kinds.${id}`),
    ...formatters[FORMATTER_NAMES_BY_QUANTITY[quantity]](value),
  }
}
