import { pickBy } from "es-toolkit"
import { z } from "zod"

/** A problem the operator has to fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL")

/** Validates environment variables and names every bad one. An empty variable counts as unset. */
export const parseEnvironment = <Schema extends z.ZodType>(
  schema: Schema,
  environment = process.env,
) => {
  const result = schema.safeParse(pickBy({ ...environment }, Boolean), {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  })
  if (result.success) return result.data
  const problems = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`)
  throw new ConfigurationError(`Invalid settings:\n${problems.join("\n")}`)
}
