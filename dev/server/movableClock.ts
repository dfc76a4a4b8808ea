import type { Clock } from "@sekka/server/platform/clock.ts"

export interface MovableClock extends Clock {
  moveTo(instant: Date): void
}

/** A clock that keeps running from wherever it was last moved. */
export const createMovableClock = (): MovableClock => {
  let offsetMs = 0
  return {
    now: () => new Date(Date.now() + offsetMs),
    moveTo(instant) {
      offsetMs = instant.getTime() - Date.now()
    },
  }
}
