import { z } from "zod"
import { conceptSchema } from "../vocabulary/index.ts"

const requirementKindSchema = z.enum(["education", "experience", "skill", "language", "condition"])

/** "unknown" means that About me says nothing on the subject. */
export const fitStatusSchema = z.enum(["met", "missing", "unknown"])
export type FitStatus = z.infer<typeof fitStatusSchema>

const requirementFitSchema = z.object({
  kind: requirementKindSchema,
  label: z.string(),
  /** The ad's own words, verbatim. */
  quote: z.string(),
  /** The ad calls it a plus rather than a must. */
  is_preferred: z.boolean(),
  status: fitStatusSchema,
  /** For a skill: the concepts, any one of which meets the requirement. */
  concepts: z.array(conceptSchema),
})
export type RequirementFit = z.infer<typeof requirementFitSchema>

export const jobFitSchema = z
  .object({ has_about_me: z.boolean(), requirements: z.array(requirementFitSchema) })
  .meta({ id: "JobFit" })
export type JobFit = z.infer<typeof jobFitSchema>
