import { z } from "zod"
import { createWholeNumberSchema, type LocalizedText } from "../core/index.ts"
import { conceptIdSchema, conceptSchema } from "../vocabulary/index.ts"

export const ABOUT_ME_LIMITS = {
  educationLength: 160,
  experienceLength: 300,
  experienceYears: 50,
  skillCount: 30,
} as const

/** Keyed by vocabulary id. */
export const SPOKEN_LANGUAGE_NAMES = {
  arabic: { en: "Arabic", ar: "عربي" },
  english: { en: "English", ar: "إنجليزي" },
  french: { en: "French", ar: "فرنساوي" },
  german: { en: "German", ar: "ألماني" },
  italian: { en: "Italian", ar: "إيطالي" },
  spanish: { en: "Spanish", ar: "إسباني" },
  russian: { en: "Russian", ar: "روسي" },
  turkish: { en: "Turkish", ar: "تركي" },
  chinese: { en: "Chinese", ar: "صيني" },
} as const satisfies Record<string, LocalizedText>

export type SpokenLanguageId = keyof typeof SPOKEN_LANGUAGE_NAMES
export const SPOKEN_LANGUAGE_IDS = Object.keys(SPOKEN_LANGUAGE_NAMES) as SpokenLanguageId[]
export const spokenLanguageIdSchema = z.enum(SPOKEN_LANGUAGE_IDS)

export const LANGUAGE_LEVELS = ["basic", "good", "fluent"] as const
export type LanguageLevel = (typeof LANGUAGE_LEVELS)[number]

const spokenLanguageSchema = z.object({
  id: spokenLanguageIdSchema,
  level: z.enum(LANGUAGE_LEVELS),
})
export type SpokenLanguage = z.infer<typeof spokenLanguageSchema>

/** What a person has told the coach about themselves. Nobody else can read it. */
export const aboutMeSchema = z
  .object({
    education: z.string(),
    experience_years: z.number().nullable(),
    /** Their most relevant job, internship or project, in their own words. */
    experience: z.string(),
    skills: z.array(conceptSchema),
    languages: z.array(spokenLanguageSchema),
  })
  .meta({ id: "AboutMe" })
export type AboutMe = z.infer<typeof aboutMeSchema>

export const aboutMeInputSchema = z.object({
  education: z.string().trim().max(ABOUT_ME_LIMITS.educationLength).default(""),
  experience_years: z
    .union([z.number(), z.string().trim()])
    .nullable()
    .default(null)
    .transform((years) => (years === "" ? null : years))
    .pipe(createWholeNumberSchema(0, ABOUT_ME_LIMITS.experienceYears).nullable()),
  experience: z.string().trim().max(ABOUT_ME_LIMITS.experienceLength).default(""),
  skills: z.array(conceptIdSchema).max(ABOUT_ME_LIMITS.skillCount).default([]),
  languages: z.array(spokenLanguageSchema).max(SPOKEN_LANGUAGE_IDS.length).default([]),
})
export type AboutMeInput = z.output<typeof aboutMeInputSchema>

export const EMPTY_ABOUT_ME: AboutMe = {
  education: "",
  experience_years: null,
  experience: "",
  skills: [],
  languages: [],
}

export const isAboutMeEmpty = (aboutMe: AboutMe) =>
  aboutMe.education === "" &&
  aboutMe.experience_years === null &&
  aboutMe.experience === "" &&
  aboutMe.skills.length === 0 &&
  aboutMe.languages.length === 0

export const toAboutMeInput = (aboutMe: AboutMe): AboutMeInput => ({
  ...aboutMe,
  skills: aboutMe.skills.map(({ id }) => id),
})

const mergeById = <Item extends { id: string }>(current: Item[], additions: Item[]) => [
  ...new Map([...current, ...additions].map((item) => [item.id, item])).values(),
]

/** Lists grow, a stated value replaces the old one, and nothing is erased. */
export const mergeAboutMe = (current: AboutMe, additions: AboutMe): AboutMe => ({
  education: additions.education || current.education,
  experience_years: additions.experience_years ?? current.experience_years,
  experience: additions.experience || current.experience,
  skills: mergeById(current.skills, additions.skills).slice(0, ABOUT_ME_LIMITS.skillCount),
  languages: mergeById(current.languages, additions.languages),
})
