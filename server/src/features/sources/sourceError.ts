import { MEGABYTE } from "./limits.ts"

/** A file, feed or page that cannot be read. The message is for the operator. */
export class SourceError extends Error {
  override name = "SourceError"
}

export const createTooLargeError = (maxBytes: number) =>
  new SourceError(`larger than the limit of ${maxBytes / MEGABYTE} MB`)
