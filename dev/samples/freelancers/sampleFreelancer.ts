import type { Availability, GovernorateId, RateUnit } from "@sekka/contract"

export interface SampleFreelancer {
  identifier: string
  name: string
  city: GovernorateId
  headline: string
  bio: string
  skills: string[]
  rate: [egp: number, unit: RateUnit]
  availability?: Availability
  services: [name: string, priceEgp: number, deliveryDays?: number][]
  work: [caption: string, svg: string][]
  /** The history that seeded deals should give this person. A newcomer has none. */
  reviews?: { count: number; average: number }
}
