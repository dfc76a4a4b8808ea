/** The periods that the server enforces and the privacy page states. */
export const RETENTION_DAYS = {
  /** From a deletion request to the erasure. */
  deletedAccount: 14,
  /** From a report's resolution. */
  report: 180,
  /** From the erasure of a suspended account. */
  bannedIdentity: 365,
} as const
