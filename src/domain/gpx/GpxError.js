/** A file that cannot be imported. `code` names the cause, and selects the rider's message in `errors`. */
export class GpxError extends Error {
  constructor(code, message) {
    super(message)
    this.code = code
  }
}
