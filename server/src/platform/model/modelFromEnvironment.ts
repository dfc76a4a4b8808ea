import { z } from "zod"
import { parseEnvironment } from "../environment.ts"
import { createOpenAiCompatibleModel } from "./openAiCompatibleModel.ts"

const modelEnvironmentSchema = z.object({
  MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  MODEL_NAME: z.string().default("default"),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: z.coerce.number().int().positive().default(20_000),
})

/** Returns null unless MODEL_URL is set. */
export const createModelFromEnvironment = () => {
  const { MODEL_URL, MODEL_NAME, MODEL_API_KEY, MODEL_TIMEOUT_MS } =
    parseEnvironment(modelEnvironmentSchema)
  if (!MODEL_URL) return null
  return createOpenAiCompatibleModel({
    url: MODEL_URL,
    name: MODEL_NAME,
    apiKey: MODEL_API_KEY,
    timeoutMs: MODEL_TIMEOUT_MS,
  })
}
