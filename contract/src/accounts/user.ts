import { z } from "zod"
import { createPublicTextSchema } from "../contacts/index.ts"
import {
  dateSchema,
  idSchema,
  languageSchema,
  phoneSchema,
  timestampSchema,
  webLinkSchema,
} from "../core/index.ts"
import { governorateIdSchema } from "../places/index.ts"

export const MAX_SOCIAL_LINKS = 5

const roleSchema = z.enum(["seeker", "hirer", "moderator"])
export type Role = z.infer<typeof roleSchema>

/** The roles people choose themselves. Only an operator's command grants moderator. */
export const selectableRoleSchema = roleSchema.exclude(["moderator"])
export type SelectableRole = z.infer<typeof selectableRoleSchema>

/** An account as its owner sees it. `name` and `city` are null until onboarding sets them. */
export const userSchema = z
  .object({
    id: idSchema,
    role_flags: z.array(roleSchema),
    name: z.string().nullable(),
    birth_date: dateSchema,
    city: governorateIdSchema.nullable(),
    lang: languageSchema,
    phone_e164: z.string().nullable(),
    socials: z.array(z.string()),
    checkins_consent: z.boolean(),
    digest_on: z.boolean(),
    digest_hour: z.int(),
    chat_notifications_on: z.boolean(),
    /** Verified e-mail addresses and mobile numbers that sign this account in. */
    identifiers: z.array(z.string()),
    created_at: timestampSchema,
    suspended: z.boolean(),
    suspension_reason: z.string().nullable(),
    deletion_due_at: timestampSchema.nullable(),
  })
  .meta({ id: "User" })
export type User = z.infer<typeof userSchema>

/** The Cairo hours in which Sekka may notify: from 08:00 until 22:00. */
export const NOTIFICATION_HOURS = { first: 8, last: 21 } as const

export const userChangesSchema = z
  .object({
    name: createPublicTextSchema(60),
    city: governorateIdSchema,
    role_flags: z.array(selectableRoleSchema).min(1).max(2),
    lang: languageSchema,
    phone_e164: phoneSchema.nullable(),
    socials: z.array(webLinkSchema).max(MAX_SOCIAL_LINKS),
    digest_on: z.boolean(),
    digest_hour: z.int().min(NOTIFICATION_HOURS.first).max(NOTIFICATION_HOURS.last),
    checkins_consent: z.boolean(),
    chat_notifications_on: z.boolean(),
  })
  .partial()
export type UserChanges = z.infer<typeof userChangesSchema>
