import type { ApplicationStatus, GovernorateId } from "@sekka/contract"

export interface SampleApplication {
  /** The identifier of a sample freelancer. */
  identifier: string
  priceEgp: number
  note: string
  answers: string[]
  status?: ApplicationStatus
}

export interface SamplePost {
  title: string
  description: string
  skills: string[]
  /** Absent for a remote job. */
  city?: GovernorateId
  budgetEgp: [min: number, max: number]
  questions: string[]
  ageHours: number
  neededInDays?: number
  isClosed?: boolean
  applications?: SampleApplication[]
}
