export const MEGABYTE = 1024 * 1024

export const SOURCE_LIMITS = {
  pageBytes: 5 * MEGABYTE,
  /** A format that is parsed whole, such as JSON, and one record of a format that streams. */
  documentBytes: 20 * MEGABYTE,
  streamBytes: 500 * MEGABYTE,
  titleLength: 200,
  descriptionLength: 50_000,
  /** A posting closes this long after its date unless it states when it expires. */
  defaultLifetimeDays: 60,
  maxLifetimeDays: 180,
} as const
