import type { JobLevel, JobType } from "@sekka/contract"

/** The names of posting lists, shared by the code that writes them and the code that reads them. */
export const TERMS = {
  everyJob: "*",
  /** The job is this occupation, or a kind of it, or has this skill in its title. */
  definedBy: (conceptId: string) => `=${conceptId}`,
  mentions: (conceptId: string) => `~${conceptId}`,
  /** The title or the company's name has this word. */
  headedBy: (stem: string) => `"${stem}`,
}

/** A governorate's area is its id. */
export const AREAS = {
  remote: "remote",
  unknown: "unknown",
  town: (townId: string) => `town:${townId}`,
}

export const FACETS = {
  full_time: 1,
  part_time: 2,
  freelance: 4,
  internship: 8,
  entry: 16,
  mid: 32,
  senior: 64,
  manager: 128,
  hasBudget: 256,
  hasSalary: 512,
} satisfies Record<JobType | JobLevel | "hasBudget" | "hasSalary", number>

export const combineFacets = (names: (keyof typeof FACETS)[]) =>
  names.reduce((bits, name) => bits | FACETS[name], 0)
