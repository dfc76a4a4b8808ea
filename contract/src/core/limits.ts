const KILOBYTE = 1024
const MEGABYTE = 1024 * KILOBYTE

export const LIMITS = {
  jsonBodyBytes: 256 * KILOBYTE,
  pastedTextLength: 20_000,
  messageLength: 2_000,
  imageBytes: 15 * MEGABYTE,
  imagePixels: 50_000_000,
  minPriceEgp: 1,
  maxPriceEgp: 1_000_000,
} as const
