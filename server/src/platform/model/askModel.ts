import type { ServerContext } from "../context.ts"
import type { ModelRequest } from "./languageModel.ts"

/** How a prompt names the language that the model should write in. */
export const MODEL_LANGUAGE_NAMES = {
  en: "English",
  ar: "everyday Egyptian Arabic, in Arabic script",
}

/** Returns null when no model is configured, the user's daily cap is spent, or the call fails. */
export const askModel = async <Output>(
  context: ServerContext,
  userId: string,
  request: ModelRequest<Output>,
) => {
  if (!context.model) return null
  try {
    await context.rateLimiter.consume("modelCalls", userId)
    return await context.model.generate(request)
  } catch (error) {
    context.logger.warn({ error, userId }, "Model call failed")
    return null
  }
}
