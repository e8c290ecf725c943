/** Null as NaN, which a Float64Array can hold. */
export const packNumber = (number) => number ?? NaN
export const unpackNumber = (number) => (Number.isNaN(number) ? null : number)

/**
 * A PointList of up to `capacity` points, in one typed array per field. It takes about a third of the memory of Point
 * objects, and gives the garbage collector nothing to trace. `at` and `slice` return copies.
 */
export class PackedPoints {
  constructor(capacity) {
    this.length = 0
    this.columns = {
      segmentIndex: new Uint32Array(capacity),
      t: new Float64Array(capacity),
      lat: new Float64Array(capacity),
      lon: new Float64Array(capacity),
      altM: new Float64Array(capacity),
      baroHpa: new Float64Array(capacity),
      speedMs: new Float64Array(capacity),
      accuracyM: new Float64Array(capacity),
      isLowQuality: new Uint8Array(capacity),
    }
  }

  isFull() {
    return this.length === this.columns.t.length
  }

  push(point) {
    const { columns, length: index } = this
    if (this.isFull()) throw new RangeError(`capacity ${index} is exceeded`)
    columns.segmentIndex[index] = point.segmentIndex
    columns.t[index] = packNumber(point.t)
    columns.lat[index] = point.lat
    columns.lon[index] = point.lon
    columns.altM[index] = packNumber(point.altM)
    columns.baroHpa[index] = packNumber(point.baroHpa)
    columns.speedMs[index] = packNumber(point.speedMs)
    columns.accuracyM[index] = packNumber(point.accuracyM)
    columns.isLowQuality[index] = point.isLowQuality ? 1 : 0
    this.length += 1
  }

  /** Returns the Point at `index`, which is from 0 to `length - 1`. */
  at(index) {
    const { columns } = this
    return {
      segmentIndex: columns.segmentIndex[index],
      t: unpackNumber(columns.t[index]),
      lat: columns.lat[index],
      lon: columns.lon[index],
      altM: unpackNumber(columns.altM[index]),
      baroHpa: unpackNumber(columns.baroHpa[index]),
      speedMs: unpackNumber(columns.speedMs[index]),
      accuracyM: unpackNumber(columns.accuracyM[index]),
      isLowQuality: columns.isLowQuality[index] === 1,
    }
  }

  /** Returns an array of the Points from `startIndex` up to, but not including, `endIndex`. */
  slice(startIndex = 0, endIndex = this.length) {
    const count = Math.min(endIndex, this.length) - startIndex
    return Array.from({ length: count }, (_, offset) => this.at(startIndex + offset))
  }

  /** Sets the numeric field `fieldName` to `number`, which may be null, in every point or in a range. */
  fillField(fieldName, number, startIndex = 0, endIndex = this.length) {
    this.columns[fieldName].fill(packNumber(number), startIndex, endIndex)
  }
}
