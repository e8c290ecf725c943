/**
 * Times are epoch milliseconds. A value that is unknown is null.
 *
 * @typedef {object} Point
 * @property {number} segmentIndex
 * @property {number | null} t
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} altM
 * @property {number | null} baroHpa
 * @property {number | null} speedMs The receiver's speed.
 * @property {number | null} accuracyM
 * @property {boolean} isLowQuality True for a fix from fewer than 5 satellites or with an HDOP above 5.
 */

/**
 * An array of Points, or PackedPoints. Code that accepts both reads them with `at`, `slice` or `forEachPoint`.
 *
 * @typedef {{ length: number, at: (index: number) => Point, slice: (start?: number, end?: number) => Point[] }} PointList
 */

/**
 * A stretch of unpaused time. Moving time is the sum of the segments' durations.
 *
 * @typedef {object} Segment
 * @property {number} startT
 * @property {number} endT
 * @property {number | null} manualDistanceM The distance of a segment without points.
 * @property {boolean} [isMergeBoundary] True for the first segment of the later session of a merge.
 */

/**
 * @typedef {object} Jump
 * @property {string} id
 * @property {number} takeoffT
 * @property {number} heightM
 * @property {number} airtimeSec
 * @property {number} distanceM
 * @property {number | null} lat
 * @property {number | null} lon
 */

/** @typedef {{ points: Point[], segments: Segment[], jumps: Jump[] }} Track */

/**
 * A trace of at most 600 vertices for lists: one line per segment, of `[lon, lat, shadeIndex]` vertices.
 *
 * @typedef {number[][][]} Preview
 */

/**
 * @typedef {object} TrackSummary
 * @property {number} pointCount
 * @property {number} movingSec
 * @property {number} distanceM
 * @property {number} avgSpeedMs
 * @property {number | null} maxSpeedMs Null without timed points.
 * @property {number} elevGainM
 * @property {number} jumpCount
 * @property {number | null} bestJumpHeightM
 * @property {number | null} bestAirtimeSec
 * @property {Record<'best2s' | 'best10s' | 'best5x10s' | 'best500m' | 'bestNauticalMile' | 'best1h' | 'alpha500', number | null> | null} speedRecordsMs
 *   Wind sports only.
 * @property {Record<'best1km' | 'best5km' | 'best10km', number | null> | null} bestEffortsSec The foot family only.
 * @property {Preview} preview
 */

export {}
