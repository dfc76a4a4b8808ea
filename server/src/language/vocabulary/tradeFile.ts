import { z } from "zod"

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/)

const entrySchema = z.strictObject({
  /** Permanent, and unique across trades, occupations and skills. */
  id: idSchema,
  en: z.string(),
  ar: z.string(),
  /** Other words for it. Inflections, typos and Franco are derived by rule and never listed. */
  aliases: z.array(z.string()).optional(),
  /** Names or aliases that are also ordinary words ("Go", "Word"), ignored in running prose. */
  ambiguous: z.array(z.string()).optional(),
  /** The broader entry of the same kind: every cost accountant is an accountant. */
  parent: idSchema.optional(),
  /** Entries that someone asking for this one would also consider. */
  related: z.array(idSchema).optional(),
})

const occupationSchema = entrySchema.extend({
  /** Typical skills, most characteristic first. */
  skills: z.array(idSchema).optional(),
  /** Occupations of other trades that ads give the same title. The ad's skills decide. */
  homonyms: z.array(idSchema).optional(),
  /** Whether the work has to be done in person, as a plumber's does. */
  inPerson: z.boolean().optional(),
})

const skillSchema = entrySchema.extend({
  /** A service is something a client orders ("logo design"); the rest are what a worker brings. */
  type: z.enum(["tool", "knowledge", "service", "language", "certificate", "soft"]),
})

/** The format of each file in trades/. */
export const tradeFileSchema = entrySchema.extend({
  occupations: z.array(occupationSchema),
  skills: z.array(skillSchema),
})
export type TradeFile = z.infer<typeof tradeFileSchema>
