import {
  priceSchema,
  profileInputSchema,
  serviceInputSchema,
  type Availability,
  type Concept,
  type OwnProfile,
  type RateUnit,
  type Service,
  type User,
} from "@sekka/contract"
import { isEqual, pickBy } from "es-toolkit"
import { z } from "zod"
import {
  contactFormSchema,
  toContactFormValues,
  type ContactFormValues,
} from "#services/account/contactForm.ts"

/** What a published profile and a draft have in common. */
export type ProfileDetails = Omit<OwnProfile, "published" | "first_published_at">

export type ServiceFormValues = Record<keyof Service, string>

export interface ProfileFormValues extends ContactFormValues {
  headline: string
  bio: string
  /** Whole concepts, because their chips show their names. */
  skills: Concept[]
  services: ServiceFormValues[]
  rate_egp: string
  rate_unit: RateUnit
  availability: Availability
  published: boolean
}

export const BLANK_SERVICE: ServiceFormValues = { name: "", price_egp: "", delivery_days: "" }

const toServiceInput = (service: ServiceFormValues) => ({
  ...service,
  delivery_days: service.delivery_days.trim() || null,
})

const submissionSchema = profileInputSchema.safeExtend(contactFormSchema.shape)

/** Converts the form's text to the contract's input, whose rules then report on the same paths. */
export const profileFormSchema = z
  .custom<ProfileFormValues>()
  .transform((values): z.input<typeof submissionSchema> => ({
    ...values,
    skills: values.skills.map(({ id }) => id),
    services: values.services.map(toServiceInput),
    rate_egp: values.rate_egp.trim() || null,
  }))
  .pipe(submissionSchema)

export type ProfileSubmission = z.output<typeof profileFormSchema>

export const toFormValues = (profile: OwnProfile, user: User): ProfileFormValues => ({
  headline: profile.headline,
  bio: profile.bio,
  skills: profile.concepts,
  services: profile.services.map((service) => ({
    name: service.name,
    price_egp: String(service.price_egp),
    delivery_days: String(service.delivery_days ?? ""),
  })),
  rate_egp: String(profile.rate_egp ?? ""),
  rate_unit: profile.rate_unit,
  availability: profile.availability,
  ...toContactFormValues(user),
  published: profile.published,
})

/** A draft holds only edited fields, so it cannot undo what was saved elsewhere in the meantime. */
export const pickEdits = (values: ProfileFormValues, savedValues: ProfileFormValues) =>
  pickBy(values, (value, name) => name !== "published" && !isEqual(value, savedValues[name]))

/** Returns the profile as it would look once saved, without the parts that are not valid yet. */
export const applyFormValues = (profile: OwnProfile, values: ProfileFormValues): OwnProfile => ({
  ...profile,
  headline: values.headline.trim(),
  bio: values.bio.trim(),
  concepts: values.skills,
  services: values.services.flatMap(
    (service) => serviceInputSchema.safeParse(toServiceInput(service)).data ?? [],
  ),
  rate_egp: priceSchema.safeParse(values.rate_egp).data ?? null,
  rate_unit: values.rate_unit,
  availability: values.availability,
})
